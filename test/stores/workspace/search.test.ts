import {startSlices} from '../../../src/domain/slices';
import {searchProject} from '../../../src/stores/workspace';
import {openProject} from './support';

test('a search gives each file its own matches, unsaved ones too, and stops at 500', async () => {
  const names = Array.from({length: 40}, (_, number) => `${number}.js`);
  const {project, type} = await openProject({
    ...Object.fromEntries(names.map(name => [name, `// in ${name}`])),
    'a.png': '//8A',
  });
  const search = () =>
    searchProject(project.tree.getState().files, '//', startSlices());

  const {matches, cut} = await search();
  expect(matches.map(({file, after}) => [file.name, after])).toEqual(
    names.map(name => [name, ` in ${name}`]),
  );
  expect(cut).toBe(false);

  await type('20.js', '//\n'.repeat(600));
  const many = await search();
  expect([many.matches.length, many.cut]).toEqual([500, true]);
});
