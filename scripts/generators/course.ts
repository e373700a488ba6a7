import {summaryOf} from '../../src/domain/learning/course';
import {writeDataModule, writeGenerated} from '../output';
import {readCourse} from '../readContent';

const types = "import('../../../domain/learning/course')";

export function generate() {
  const course = readCourse();
  writeDataModule(
    'course/outline',
    `${types}.Category[]`,
    course.map(category => ({
      ...category,
      items: category.items.map(summaryOf),
    })),
  );

  for (const {id, items} of course) {
    writeDataModule(`course/items-${id}`, `${types}.CourseItem[]`, items);
  }
  // Metro bundles only the imports that are written out in full.
  const loaders = course.map(
    ({id}) => `'${id}': () => import('./items-${id}')`,
  );
  writeGenerated('course/loaders.js', `export default {${loaders.join()}};\n`);
  writeGenerated(
    'course/loaders.d.ts',
    `declare const loaders: Record<string, () => Promise<{default: ${types}.CourseItem[]}>>;\nexport default loaders;\n`,
  );
}
