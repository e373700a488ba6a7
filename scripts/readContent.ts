import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import * as v from 'valibot';
import type {CourseItem} from '../src/domain/learning/course';
import {
  categoriesSchema,
  itemSchema,
  tagSchema,
} from '../src/domain/learning/schema';
import {describeError} from '../src/domain/text/wording';
import {fromRoot} from './output';

const CONTENT = fromRoot('src/content');

function readJson<Schema extends v.GenericSchema>(
  path: string,
  schema: Schema,
) {
  try {
    // TextDecoder drops the byte order mark that some editors add.
    const text = new TextDecoder().decode(readFileSync(path));
    return v.parse(schema, JSON.parse(text));
  } catch (error) {
    const reason = v.isValiError(error)
      ? v.summarize(error.issues)
      : describeError(error);
    throw new Error(`${path}\n${reason}`);
  }
}

const jsonFilesIn = (folder: string) =>
  readdirSync(folder).filter(file => /^[^.].*\.json$/.test(file));

function refuseRepeats(what: string, names: string[]) {
  const repeated = names.find((name, index) => names.indexOf(name) < index);
  if (repeated) {
    throw new Error(`Two content files have the ${what} "${repeated}".`);
  }
}

function readItems(folder: string, categoryId: string): CourseItem[] {
  return jsonFilesIn(folder)
    .map(file => {
      const path = join(folder, file);
      const order = parseFloat(file);
      if (Number.isNaN(order)) {
        throw new Error(`${path}\nStart the file's name with its number.`);
      }
      return {...readJson(path, itemSchema), categoryId, order};
    })
    .sort((a, b) => a.order - b.order);
}

/** Every category with its items, in order. Throws at a faulty file, naming it. */
export function readCourse(folder = join(CONTENT, 'course')) {
  const course = readJson(join(folder, 'categories.json'), categoriesSchema)
    .sort((a, b) => a.order - b.order)
    .map(category => ({
      ...category,
      items: readItems(join(folder, category.id), category.id),
    }));
  refuseRepeats(
    'id',
    course.flatMap(({items}) => items.map(({id}) => id)),
  );
  return course;
}

export function readTags() {
  const folder = join(CONTENT, 'tags');
  const tags = jsonFilesIn(folder)
    .map(file => readJson(join(folder, file), tagSchema))
    .sort((a, b) => (a.tag < b.tag ? -1 : 1));
  refuseRepeats(
    'tag',
    tags.map(({tag}) => tag),
  );
  return tags;
}
