/** Acorn's messages in a beginner's words. `$1` is acorn's; `@` is the line. */
const REASONS: [RegExp, string][] = [
  [
    /^Unterminated string.*/,
    'The text in quotes on @ needs a closing quote of the same kind, on the same line.',
  ],
  [
    /^Unterminated template.*/,
    'The text in backticks on @ needs a closing ` to end it.',
  ],
  [
    /^Unterminated comment/,
    'The comment on @ needs */ to end it, or it hides all the code after it.',
  ],
  [
    /^Unterminated regular expression/,
    'The / on @ starts a pattern that never ends. For a comment, write //. For text, use quotes.',
  ],
  [
    /^Identifier '(.+)' has already been declared/,
    '$1 is declared a second time on @. To change it, leave out let or const; otherwise choose another name.',
  ],
  [
    /^Missing initializer in const.*/,
    "The const on @ needs = and a value straight after its name. A name can't hold spaces or hyphens.",
  ],
  [
    /^Assigning to rvalue/,
    "What is left of the = on @ isn't a variable, so it can't be given a value. To compare, write ===.",
  ],
  [
    /^'return' outside of function/,
    'The return on @ is outside any function. Look for a } above it that ends the function too early.',
  ],
  [
    /^Unsyntactic (\w+)/,
    'The $1 on @ is outside any loop. Look for a } above it that ends the loop too early.',
  ],
  [
    /^('import' and 'export' may appear only|Cannot use 'import.meta').*/,
    'import and export only work in a module. For the one on @, add type="module" to the <script> tag.',
  ],
  [
    /^'import' and 'export' may only appear.*/,
    'The import or export on @ is inside braces. Move it out, or add the } that is missing above it.',
  ],
  [
    /^Cannot use keyword 'await'.*/,
    'The await on @ only works in a function marked async, or at the top of a module.',
  ],
  [
    /^(?:Unexpected keyword|The keyword) '(\w+)'.*/,
    "$1 on @ is one of JavaScript's own words, so it can't be a name. Choose another, or finish the code before it.",
  ],
  [
    /^Identifier directly after number/,
    'A number on @ runs straight into letters. A name can\'t start with a digit, and a size needs quotes, as in "10px".',
  ],
  [
    /^Shorthand property assignments.*/,
    'Inside an object, a name and its value are joined by a colon. Change the = on @ to :',
  ],
  [
    /^Argument name clash/,
    'Two parameters on @ have the same name. Rename one of them.',
  ],
  [
    /^Unexpected character '([^]+)'/,
    'The $1 on @ means nothing in JavaScript. Remove it, or put it inside quotes.',
  ],
];

export function explainReason(reason: string, line: string): string {
  const known = REASONS.find(([pattern]) => pattern.test(reason));
  return known
    ? reason.replace(known[0], known[1].replace('@', line))
    : `JavaScript can't read ${line}. ${reason.slice(0, 200)}.`;
}
