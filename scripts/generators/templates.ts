import {readFileSync} from 'node:fs';
import {TEMPLATE_IDS} from '../../src/domain/project/projects';
import {fromRoot, writeDataModule} from '../output';

const templateFiles = ['index.html', 'style.css', 'script.js'];

const read = (...path: string[]) => readFileSync(fromRoot(...path), 'utf8');

const bootstrapFile = (path: string) =>
  read('node_modules/bootstrap', path).replace(
    /\n.*sourceMappingURL=.*\s*$/,
    '',
  );

export function generate() {
  writeDataModule(
    'templates',
    "Record<import('../../domain/project/projects').TemplateId, {name: string; content: string}[]>",
    Object.fromEntries(
      TEMPLATE_IDS.map(id => [
        id,
        templateFiles.map(name => ({
          name,
          content: read('src/content/templates', id, name),
        })),
      ]),
    ),
  );
  writeDataModule(
    'bootstrap',
    "Record<'style' | 'script' | 'licence', string>",
    {
      style: bootstrapFile('dist/css/bootstrap.min.css'),
      script: bootstrapFile('dist/js/bootstrap.bundle.min.js'),
      licence: bootstrapFile('LICENSE'),
    },
  );
}
