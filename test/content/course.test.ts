import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readCourse, readTags} from '../../scripts/readContent';
import {ALL_ITEMS, loadItem} from '../../src/content/course';
import {loadTag, loadTags} from '../../src/content/tags';
import {proseSpans} from '../../src/domain/learning/prose';

const course = readCourse();
const items = course.flatMap(category => category.items);

describe('the course', () => {
  test('has at least 48 lessons and 60 challenges', () => {
    const count = type => items.filter(item => item.type === type).length;
    expect(count('lesson')).toBeGreaterThanOrEqual(48);
    expect(count('challenge')).toBeGreaterThanOrEqual(60);
  });

  test.each(course)('$title opens with a lesson and ends in a build', each => {
    expect(each.items[0].type).toBe('lesson');
    expect(each.items.at(-1).kind).toBe('build');
    expect(each.items.map(item => item.kind)).toEqual(
      expect.arrayContaining(['write', 'complete', 'debug']),
    );
  });

  test('loads each item as its file has it, in order', async () => {
    const loaded = ALL_ITEMS.map(({type, id}) => loadItem(type, id));
    expect(await Promise.all(loaded)).toEqual(items);
    await expect(loadItem('challenge', items[0].id)).rejects.toThrow(
      'no such challenge',
    );
  });

  test('opens each challenge on a line that it has', () => {
    const beyond = items.filter(
      item => item.startLine > item.starterCode?.split('\n').length,
    );
    expect(beyond).toEqual([]);
  });

  test('closes every mark in its prose', () => {
    const prose = [
      ...items.flatMap(item =>
        item.type === 'lesson'
          ? item.steps.flatMap(step => [step.text, step.task])
          : [item.prompt, ...item.hints],
      ),
      ...readTags().flatMap(entry => [
        entry.definition,
        ...entry.tips,
        ...entry.attributes.map(({description}) => description),
      ]),
    ];
    const unclosed = prose
      .flatMap(text => text.split('\n\n').flatMap(proseSpans))
      .filter(({style, text}) => style === 'plain' && /`|\*\*/.test(text));
    expect(unclosed).toEqual([]);
  });
});

describe('the tag reference', () => {
  test('has an entry for every current HTML element', async () => {
    const current = require('@webref/elements/html.json')
      .elements.filter(({obsolete}) => !obsolete)
      .map(({name}) => name);
    const listed = (await loadTags()).map(({tag}) => tag);
    expect(listed).toEqual(current.sort());
  });

  test('shows each element in all of its own examples', () => {
    const lacking = readTags().filter(({tag, examples}) =>
      examples.some(example => !new RegExp(`<${tag}[\\s>]`).test(example)),
    );
    expect(lacking.map(({tag}) => tag)).toEqual([]);
  });

  test('looks a tag up in any letter case', async () => {
    expect((await loadTag('TABLE')).tag).toBe('table');
    expect(await loadTag('constructor')).toBeNull();
  });
});

describe('a teacher’s own files', () => {
  const step = {text: 'Read', task: 'Do', lang: 'html', code: ['<p>', '</p>']};
  const lesson = (id, steps = [step, step, step]) =>
    JSON.stringify({id, type: 'lesson', title: 'Mine', steps});

  function read(files) {
    const folder = mkdtempSync(join(tmpdir(), 'course-'));
    const categories = [{id: 'own', title: 'Own', order: 1, summary: 'Mine'}];
    writeFileSync(join(folder, 'categories.json'), JSON.stringify(categories));
    mkdirSync(join(folder, 'own'));
    for (const [name, text] of Object.entries(files)) {
      writeFileSync(join(folder, 'own', name), text);
    }
    try {
      return readCourse(folder)[0].items;
    } finally {
      rmSync(folder, {recursive: true});
    }
  }

  test('take their place by number, whatever else is in the folder', () => {
    const added = read({
      '10-last.json': lesson('last'),
      '02-first.json': `\ufeff${lesson('first')}`,
      '2.5-between.json': lesson('between'),
      '._02-first.json': '\0',
      'notes.txt': 'Ideas',
    });
    expect(added.map(({id}) => id)).toEqual(['first', 'between', 'last']);
    expect(added[0].steps[0].code).toBe('<p>\n</p>');
  });

  test.each([
    [{'01-a.json': '{"id": "a",}'}, /01-a\.json\n.*JSON/],
    [{'a.json': lesson('a')}, /a\.json\nStart the file's name with its number/],
    [{'01-a.json': lesson('a'), '02-b.json': lesson('a')}, /the id "a"/],
    [
      {'01-a.json': lesson('a', [step, step, {...step, lang: 'php'}])},
      /01-a\.json[^]*steps\.2\.lang/,
    ],
  ])('are refused with the place of their fault (%#)', (files, message) => {
    expect(() => read(files)).toThrow(message);
  });
});
