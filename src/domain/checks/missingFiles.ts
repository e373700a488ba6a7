import {distance} from 'fastest-levenshtein';
import {baseNameOf} from '../project/fileNames';
import {ENTRY_PAGE} from '../project/files';
import {fileTypeOf, type FileType} from '../project/fileTypes';
import {findReferences, resolveAddress} from '../references';
import {addressLike} from '../references/addresses';
import {brief, replacing, type Report} from './report';

/** Where a file is, and what is around it. */
export interface ProjectPlace {
  path: string;
  paths: string[];
}

const LONGEST_PATH = 300;

const fileNameOf = (path: string) => baseNameOf(path).toLowerCase();
const stemOf = (fileName: string) => fileName.replace(/\.\w+$/, '');

function kindOf(path: string) {
  const type = fileTypeOf(path);
  return type === 'svg' ? 'image' : type;
}

/** The file that was probably meant: one of the same kind, in any folder, named much alike. */
function nearestPath(wanted: string, paths: string[]): string | undefined {
  const name = fileNameOf(wanted);
  const stem = stemOf(name);
  const kind = kindOf(wanted);
  const slips = stem.length < 3 ? 0 : Math.ceil(stem.length / 3);
  const gap = (path: string) =>
    distance(name, fileNameOf(path)) * LONGEST_PATH + distance(wanted, path);
  return paths
    .filter(path => !kind || kindOf(path) === kind)
    .filter(path => distance(stem, stemOf(fileNameOf(path))) <= slips)
    .map(path => ({path, gap: gap(path)}))
    .sort((a, b) => a.gap - b.gap)[0]?.path;
}

export function inspectReferences(
  report: Report,
  type: FileType,
  {path, paths}: ProjectPlace,
) {
  const present = new Set(paths);
  for (const reference of findReferences(type, report.text)) {
    const {from, to, address, kind} = reference;
    const target = resolveAddress(path, address);
    if (
      report.full ||
      target.kind !== 'file' ||
      present.has(target.path) ||
      // A web server adds the slash to a link that names a folder.
      (kind === 'link' && present.has(`${target.path}/${ENTRY_PAGE}`)) ||
      report.covers(from)
    ) {
      continue;
    }
    const wanted = target.path.slice(0, LONGEST_PATH);
    const nearest = nearestPath(wanted, paths);
    const better =
      nearest && addressLike(address, path, nearest, kind === 'import');
    const advice = better
      ? `Did you mean ${better}?`
      : 'Add the file, or check its name and folder.';
    report.add({
      from,
      to,
      warning: true,
      message: `This project has no ${wanted}, which ${report.line(from)} asks for. ${advice}`,
      fix: better
        ? replacing(
            `Use ${brief(better)}`,
            from,
            to,
            better + target.query + target.hash,
          )
        : undefined,
    });
  }
}
