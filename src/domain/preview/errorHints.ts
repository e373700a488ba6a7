/** Each pattern covers the wording of Chromium and of WebKit. */
const HINTS: [pattern: RegExp, hint: string][] = [
  [
    /^ReferenceError: (?:(\S+) is not defined|Can't find variable: (\S+))/,
    'Nothing here is called $1$2. Check its spelling and capitals, or put quotes around it if it is text.',
  ],
  [
    /before initialization|uninitialized variable/,
    'A variable is used above the line that makes it. Move its let or const higher up.',
  ],
  [
    /properties of null|null is not an object/,
    'Something was not found. If it is an element, check the selector, and that the script runs after the element exists.',
  ],
  [
    /properties of undefined|undefined is not an object/,
    'The value before the dot or bracket is undefined. Check the name or index that gave it.',
  ],
  [
    /is not a function/,
    'Only a function can be called. Check the spelling and capitals, and what the value before the dot is.',
  ],
  [
    /Assignment to constant|assign to readonly property/,
    'A const cannot be given a new value. Use let for a value that changes.',
  ],
  [
    /has already been declared|Cannot declare a \w+ variable twice|duplicate variable/,
    'That name is made twice. Leave out the second let or const, or choose another name.',
  ],
  [
    /Maximum call stack/,
    'A function keeps calling itself. Give it a case in which it returns without doing so.',
  ],
  [
    /import statement outside a module|import call expects|Unexpected (?:token|keyword) 'export'/,
    'Add type="module" to the script tag to use import and export.',
  ],
  [
    /is not valid JSON|in JSON at position|end of JSON input|JSON Parse error/,
    'That text is not JSON. Log it to see what it holds.',
  ],
];

/** What a beginner can do about a common error; undefined for any other. */
export function hintFor(error: string): string | undefined {
  const message = error.replace(/^Uncaught (?:\(in promise\) )?/, '');
  for (const [pattern, hint] of HINTS) {
    const found = pattern.exec(message)?.[0];
    if (found) {
      return found.replace(pattern, hint);
    }
  }
  return undefined;
}
