import expandAbbreviation, {
  extract,
  markupAbbreviation,
  resolveConfig,
} from 'emmet';
import {HTML_TAGS} from '../../../../src/domain/languages/htmlElements';
import type {Place} from '../place';
import {cssAtEnd, ending, openTagAtEnd} from '../surroundings';

interface Expansion {
  /** Of the abbreviation, which ends at the cursor. */
  length: number;
  /** In the notation of CodeMirror's snippets. */
  template: string;
}

interface Nested {
  name?: string;
  children: Nested[];
}

const MOST_REPEATS = 500;
// Stand-ins for a field's braces, until the code's own have been escaped.
const FIELD_START = '\ue000';
const FIELD_END = '\ue001';
const {snippets} = resolveConfig({type: 'markup'});

// Emmet's own has fields, so a new page's first keys would land in its viewport.
const VIEWPORT = {
  'meta:vp':
    "meta[name=viewport content='width=device-width, initial-scale=1']",
};

const isElement = (name: string) =>
  HTML_TAGS.has(name) ||
  Object.hasOwn(snippets, name) ||
  /^lorem\d*$/.test(name);

const namesElements = ({children}: Nested): boolean =>
  children.every(
    child => (!child.name || isElement(child.name)) && namesElements(child),
  );

/** Emmet would make a tag of any word, so only real elements count. */
function findMarkup({before}: Place): string | undefined {
  const line = ending(before, /[^\n]/);
  const found = openTagAtEnd(before) ? undefined : extract(line)?.abbreviation;
  const finished = found && /^(!|.*[\w)\]}$])$/.test(found);
  return finished && namesElements(markupAbbreviation(found, {maxRepeat: 1}))
    ? found
    : undefined;
}

function findDeclaration({before}: Place): string | undefined {
  const {statement, inRule} = cssAtEnd(before);
  return inRule && /^[a-z]\S*$/.test(statement) ? statement : undefined;
}

function toTemplate(
  abbreviation: string,
  type: 'markup' | 'stylesheet',
): string {
  const code = expandAbbreviation(abbreviation, {
    type,
    maxRepeat: MOST_REPEATS,
    ...(type === 'markup' && {snippets: VIEWPORT}),
    options: {
      'output.field': (index, placeholder) =>
        `${FIELD_START}${index + 1}:${placeholder}${FIELD_END}`,
    },
  });
  return code
    .replace(/[{}]/g, '\\$&')
    .replaceAll(FIELD_START, '#{')
    .replaceAll(FIELD_END, '}');
}

/** Undefined where what precedes the cursor is no abbreviation. */
export function expand(place: Place): Expansion | undefined {
  const isCss = place.language === 'css';
  if (place.language === 'js' || /^[\w:-]/.test(place.after)) {
    return undefined;
  }
  try {
    const found = isCss ? findDeclaration(place) : findMarkup(place);
    const code = found && toTemplate(found, isCss ? 'stylesheet' : 'markup');
    if (!code || (isCss && !CSS.supports(code.split(':')[0]!, 'inherit'))) {
      return undefined;
    }
    const typedBracket = Number(place.before.endsWith(`<${found}`));
    // The last Tab leaves the cursor after the new code.
    return {length: found.length + typedBracket, template: `${code}#{}`};
  } catch {
    // Emmet throws at text that it cannot read, which is then just text.
    return undefined;
  }
}
