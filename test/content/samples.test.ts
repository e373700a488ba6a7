import {readCourse, readTags} from '../../scripts/readContent';
import {checkText} from '../../src/domain/checks';
import {projectFiles} from '../../src/domain/learning/samples';
import {fileTypeOf} from '../../src/domain/project/fileTypes';
import {allSamples} from '../support/courseCases';

const samples = allSamples().filter(({showsError}) => !showsError);

const markers = (name, type, text) =>
  checkText(type, text).map(({message}) => `${name}: ${message}`);

test('no sample or tag example has a marker, unless it is there to show one', () => {
  expect(samples.length).toBeGreaterThan(readTags().length);
  expect(
    samples.flatMap(({name, lang, code}) => markers(name, lang, code)),
  ).toEqual([]);
});

test('nor has the project that is made from it', () => {
  const found = samples.flatMap(sample =>
    projectFiles(sample, 'Fish & <chips>').flatMap(({name, content}) =>
      markers(sample.name, fileTypeOf(name), content),
    ),
  );
  expect(found).toEqual([]);
});

test('a sample that is there to show a marker has one', () => {
  const teaching = allSamples().filter(({teaches}) => teaches === 'marker');
  expect(teaching).not.toEqual([]);
  for (const {name, lang, code} of teaching) {
    expect(markers(name, lang, code)).not.toEqual([]);
  }
});

test('no solution has a marker, nor any starter that has no bug to find', () => {
  const found = readCourse()
    .flatMap(({items}) => items)
    .filter(({type}) => type === 'challenge')
    .flatMap(({id, kind, solution, starterCode}) => [
      ...markers(id, 'html', solution),
      ...markers(id, 'html', kind === 'debug' ? '' : starterCode),
    ]);
  expect(found).toEqual([]);
});
