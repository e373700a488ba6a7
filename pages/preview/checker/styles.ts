import type {Finding} from '../../../src/domain/learning/checks';
import {colourName, plainColour} from './colours';

const PIXEL_TOLERANCE = 0.1;
const NUMBER_TOLERANCE = 0.005;

/** Values that paint the same as another. */
const LOOKALIKES = new Map([
  ['oblique', 'italic'],
  ['-webkit-center', 'center'],
]);

function computed(element: Element, property: string): string {
  const value = getComputedStyle(element).getPropertyValue(property);
  return LOOKALIKES.get(value) ?? value;
}

/** What `value` would compute to on this very element. */
function resolve(element: Element, property: string, value: string): string {
  if (!CSS.supports(property, value)) {
    return value;
  }
  const own = element.getAttribute('style');
  const still = `${own ?? ''};transition:none!important`;
  element.setAttribute('style', `${still};${property}:${value}!important`);
  const resolved = computed(element, property);
  // The old value is applied while transitions are still off.
  element.setAttribute('style', still);
  computed(element, property);
  if (own === null) {
    element.removeAttribute('style');
  } else {
    element.setAttribute('style', own);
  }
  // A border with no style computes to nothing, whatever width is asked for.
  return resolved === '0px' && parseFloat(value) > 0 ? value : resolved;
}

export function readProperty(
  element: Element,
  property: string,
  expect: string,
): Finding {
  const value = computed(element, property);
  const expected = resolve(element, property, expect);
  if (property.endsWith('color')) {
    return {
      value: plainColour(value),
      expected: plainColour(expected),
      said: `${property} is ${colourName(plainColour(value))}`,
    };
  }
  return {
    value,
    expected,
    tolerance: value.includes('px') ? PIXEL_TOLERANCE : NUMBER_TOLERANCE,
    said: `${property} is ${value || 'not the same on every side'}`,
  };
}
