import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {BOOTSTRAP_LICENCE} from '../../content/bootstrap';
import {LIMITS} from '../../domain/limits';
import {baseNameOf} from '../../domain/project/fileNames';
import {ENTRY_PAGE} from '../../domain/project/files';
import type {Project} from '../../domain/project/projects';
import {inTurn, type Slices} from '../../domain/slices';
import {countOf, describeSize} from '../../domain/text/wording';
import type {ByteSink} from '../../domain/transfer/bytes';
import {planSinglePage} from '../../domain/transfer/singlePage/planSinglePage';
import {byteOrderMarkFor} from '../../domain/transfer/text';
import {saveDrafts} from '../drafts';
import {repository} from '../repository';
import {showToast} from '../toasts';
import {projectSite} from '../workspace/projectSite';
import {writeAndShare, writeBytes} from './sharing';

/** A picture is embedded once for each use, so a page can outgrow its project. */
const MOST_BYTES = 2 * LIMITS.projectBytes;

async function checkPageSize(projectId: string, binaries: string[]) {
  const files = await repository().files.list(projectId);
  const sizes = new Map(files.map(({name, size}) => [name, size]));
  const bytes = binaries.reduce((sum, path) => sum + (sizes.get(path) ?? 0), 0);
  if ((bytes * 4) / 3 > MOST_BYTES) {
    throw new Error(
      `As one file the page would be over ${describeSize(MOST_BYTES)}. Export a zip instead.`,
    );
  }
}

function warnOfMissing([first, ...others]: string[]) {
  if (first !== undefined) {
    const more =
      others.length > 0 ? ` and ${countOf(others.length, 'other file')}` : '';
    showToast(`The page refers to ${first}${more}, which the project lacks.`);
  }
}

async function writePage(
  projectId: string,
  page: string,
  sink: ByteSink,
  slices: Slices,
) {
  const site = await projectSite(projectId);
  const {texts, binaries, usesBundled, missing} = await planSinglePage(
    site,
    page,
    slices,
  );
  await checkPageSize(projectId, binaries);
  if (usesBundled) {
    const licence = await site.read(BOOTSTRAP_LICENCE);
    texts.push(`\n<!--\nThis page includes Bootstrap.\n\n${licence}-->\n`);
  }
  texts[0] = byteOrderMarkFor(page, texts.join('')) + texts[0];
  await inTurn(texts, slices, async (text, part, index) => {
    const binary = binaries[index];
    const base64 = binary === undefined ? '' : await site.read(binary);
    await writeBytes(utf8fromStringLoose(text + base64), sink, part);
  });
  warnOfMissing(missing);
}

export async function sharePage(project: Project, page: string) {
  await saveDrafts();
  const name = page === ENTRY_PAGE ? `${project.name}.html` : baseNameOf(page);
  await writeAndShare('Exporting', name, (sink, slices) =>
    writePage(project.id, page, sink, slices),
  );
}
