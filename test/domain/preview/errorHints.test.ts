import {hintFor} from '../../../src/domain/preview/errorHints';

test.each([
  ['ReferenceError: total is not defined', 'Nothing here is called total.'],
  [
    "ReferenceError: Can't find variable: total",
    'Nothing here is called total.',
  ],
  [
    'Uncaught (in promise) ReferenceError: $ is not defined',
    'Nothing here is called $.',
  ],
  [
    "TypeError: Cannot set properties of null (setting 'value')",
    'check the selector',
  ],
  [
    "TypeError: null is not an object (evaluating 'box.value')",
    'check the selector',
  ],
])('explains %s', (error, hint) => {
  expect(hintFor(error)).toContain(hint);
});

test('has nothing to add to the page’s own errors', () => {
  expect(hintFor('Error: out of stock')).toBeUndefined();
});
