import {format, subDays, subMinutes} from 'date-fns';
import {strToU8, zipSync} from 'fflate';
import {readCourse} from '../../scripts/readContent';
import type {Look} from '../../src/domain/appearance';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {BAKERY, STUDY_NOTES} from './texts';

const DAY = 24 * 60;
const ago = (minutes: number) => subMinutes(Date.now(), minutes).toISOString();

const PROJECTS = [
  {name: 'Scratch: table', template: 'blank', age: 8 * DAY},
  {name: 'To-do list', template: 'blank', age: 3 * DAY},
  {name: 'Bird watching log', template: 'blank', age: 2 * DAY},
  {name: 'Chess club', template: 'bootstrap', age: DAY},
  {name: 'Harbour Bakery', template: 'landing', age: 2, files: BAKERY},
];

const VERSIONS = [
  {age: DAY, reason: 'autosave'},
  {age: 40, reason: 'format'},
];

/** How many of each category's items are done. */
const DONE = {'html-basics': 20, 'css-basics': 11, 'css-layout': 2};

function learning() {
  const course = readCourse();
  const done = course.flatMap(({id, items}) => items.slice(0, DONE[id] ?? 0));
  const entry = ({id, type}, status, age) => ({
    itemId: id,
    itemType: type,
    status,
    hintsUsed: 0,
    step: status === 'done' ? 0 : 2,
    completedAt: status === 'done' ? ago(age) : null,
    updatedAt: ago(age),
  });
  const activeDates = [3, 2, 1, 0].map(days =>
    format(subDays(Date.now(), days), 'yyyy-MM-dd'),
  );
  return {
    progress: [
      ...done.map(item => entry(item, 'done', 60)),
      entry({id: 'css-box-model', type: 'lesson'}, 'in_progress', 5),
    ],
    streak: {current: 4, best: 9, lastActiveDate: activeDates.at(-1)},
    activeDates,
  };
}

function projectEntries({name, age, files}, index: number) {
  const folder = `projects/${index + 1}`;
  const texts = files ?? {'index.html': `<h1>${name}</h1>\n`};
  const earlier = texts['index.html'].replace('Warm bread', 'Bread');
  const listing = {
    folders: [],
    files: Object.keys(texts).map((path, place) => ({
      name: path,
      cursorLine: 6,
      updatedAt: ago(age),
      versions: (place === 0 ? VERSIONS : []).map(version => ({
        createdAt: ago(age + version.age),
        reason: version.reason,
      })),
    })),
  };
  return [
    ['project.json', JSON.stringify(listing)],
    ...Object.entries(texts).map(([path, text]) => [`files/${path}`, text]),
    ...VERSIONS.map((_, place) => [`versions/1-${place + 1}.txt`, earlier]),
  ].map(([path, text]) => [`${folder}/${path}`, text]);
}

/** A backup of a student's first fortnight, dated from now. */
export function sampleBackup(look: Look) {
  const index = {
    format: 1,
    createdAt: ago(0),
    projects: PROJECTS.map(({name, template, age}) => ({
      name,
      template,
      imported: false,
      createdAt: ago(age + 5 * DAY),
      updatedAt: ago(age),
    })),
    documents: [{title: 'Study notes', updatedAt: ago(90)}],
    learning: learning(),
    drafts: [],
    settings: {
      ...DEFAULT_SETTINGS,
      theme: look === 'light' ? 'dark' : look,
      darkMode: {light: 'off', dark: 'on'}[look] ?? 'system',
    },
  };
  const entries = [
    ['tagwren-backup.json', JSON.stringify(index)],
    ['documents/1.md', STUDY_NOTES],
    ...PROJECTS.flatMap(projectEntries),
  ];
  return zipSync(
    Object.fromEntries(entries.map(([path, text]) => [path, strToU8(text)])),
  );
}
