import {readFileSync} from 'node:fs';
import {fromRoot} from '../../scripts/output';
import {readCourse, readTags} from '../../scripts/readContent';
import {pageWithToken} from '../../src/protocol/envelope';
import {readBuilt} from './built';

const answersIn = name =>
  JSON.parse(
    readFileSync(fromRoot(`test/fixtures/answers/${name}.json`), 'utf8'),
  );

const faultOf = ({lang, code}) =>
  lang === 'js' || code.includes('<script>') ? 'console error' : 'marker';

/** Every lesson step and tag example, as {name, group, lang, code, html?, teaches?, blocked?}. */
export const allSamples = () => [
  ...readCourse().flatMap(({title, items}) =>
    items.flatMap(({id, steps = []}) =>
      steps.map((step, index) => ({
        ...step,
        teaches: step.showsError && faultOf(step),
        name: `${id}, step ${index + 1}`,
        group: title,
      })),
    ),
  ),
  ...readTags().flatMap(({tag, examples, blocked}) =>
    examples.map((code, index) => ({
      name: `<${tag}>, example ${index + 1}`,
      group: 'Tag Reference',
      lang: 'html',
      code,
      blocked,
    })),
  ),
];

/** An unusual answer is written as edits to the starter or the solution. */
function unusualCode(challenge, {from, swap = {}, add = ''}) {
  const swapped = Object.entries(swap).reduce((code, [old, replacement]) => {
    if (!code.includes(old)) {
      throw new Error(`${challenge.id} no longer holds ${old}`);
    }
    return code.replace(old, () => replacement);
  }, challenge[from] ?? '');
  return `${swapped}\n${add}`;
}

/** Every answer to every challenge, as {name, group, about, code, checks, passes}. */
export function allAnswers() {
  const unusual = answersIn('unusual');
  return readCourse().flatMap(category => {
    const written = answersIn(category.id);
    return category.items
      .filter(({type}) => type === 'challenge')
      .flatMap(challenge => {
        const {id, solution, starterCode, checks} = challenge;
        if (!written[id]) {
          throw new Error(
            `Add ${id} to test/fixtures/answers/${category.id}.json`,
          );
        }
        return [
          ['the solution', solution, true],
          ['another right answer', written[id].alsoRight.join('\n'), true],
          ['the starter', starterCode, false],
          ['a likely mistake', written[id].wrong.join('\n'), false],
          ...unusual
            .filter(each => each.challenge === id)
            .map(each => [
              each.about,
              unusualCode(challenge, each),
              each.passes,
            ]),
        ].map(([about, code, passes]) => ({
          name: `${id}, ${about}`,
          group: category.title,
          about,
          code,
          checks,
          passes,
        }));
      });
  });
}

/** A script whose promise settles once `window.courseDriver` is ready. */
export function courseDriverScript() {
  const token = 'course-driver';
  const options = {
    token,
    pageHtml: pageWithToken(readBuilt('pages/preview'), token),
    media: readBuilt('media'),
  };
  const driver = readFileSync(fromRoot('test/support/courseDriver.js'), 'utf8');
  return `${driver}\nwindow.startCourseDriver(${JSON.stringify(options)});`;
}

/** Right in every engine, though the values are written or computed differently. */
export const EQUIVALENT_STYLES = {
  code: '<style>p{color:#008080;font-weight:700;width:50%;opacity:.3}</style><p>Hi',
  checks: Object.entries({
    color: 'teal',
    'font-weight': 'bold',
    width: '50%',
    opacity: '0.3',
  }).map(([property, expect]) => ({selector: 'p', property, expect})),
};
