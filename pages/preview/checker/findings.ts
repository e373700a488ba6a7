import type {Finding} from '../../../src/domain/learning/checks';
import type {Check} from '../../../src/domain/learning/course';
import {readBackground, readContrast} from './colours';
import {asField, findAll, isShown} from './elements';
import {focusedElement} from './focus';
import {BOX_READERS, GROUP_READERS} from './geometry';
import {readProperty} from './styles';
import {nameOf, quote, textOf} from './text';

const either = (value: boolean, yes: string, no: string): Finding => ({
  value,
  said: value ? yes : no,
});

const worded = (value: string, lead: string, whenEmpty: string): Finding => ({
  value,
  said: value ? `${lead} ${quote(value)}` : whenEmpty,
});

const STATE_READERS = {
  value: (element: Element) =>
    worded(asField(element).value, 'The field holds', 'The field is empty'),
  name: (element: Element) =>
    worded(nameOf(element), 'It is called', 'Nothing gives it a name'),
  checked: (element: Element) =>
    either(element.matches(':checked'), 'It is ticked', 'It is not ticked'),
  disabled: (element: Element) =>
    either(element.matches(':disabled'), 'It is disabled', 'It is enabled'),
  visible: (element: Element) =>
    either(isShown(element), 'It is showing', 'It is hidden'),
  valid: (element: Element) =>
    either(!element.matches(':invalid'), 'It is accepted', 'It is refused'),
  focused(element: Element): Finding {
    const holder = focusedElement();
    return {
      value: holder === element,
      said: holder
        ? `The focus is on ${nameOf(holder) || `a <${holder.localName}>`}`
        : 'Nothing has the focus',
    };
  },
};

const LOOK_READERS = {
  ...BOX_READERS,
  background: readBackground,
  contrast: readContrast,
};

const isIn = <Readers extends object>(
  readers: Readers,
  read: PropertyKey,
): read is keyof Readers => read in readers;

/** Hiding something is no way to make it fit, or to make it easy to read. */
function shown(element: Element): Element {
  if (!isShown(element)) {
    throw new Error(`The <${element.localName}> is hidden`);
  }
  return element;
}

function readAttribute(element: Element, name: string): Finding {
  const value = element.getAttribute(name)?.trim();
  if (value === undefined) {
    throw new Error(`The <${element.localName}> has no ${name} attribute`);
  }
  return worded(value, `${name} is`, `${name} is empty`);
}

/** All that must satisfy the check. Throws, in plain words, if it cannot be read. */
export function findingsFor(check: Check): Finding[] {
  const {selector, expect, property, attribute, read} = check;
  if (read === 'count') {
    const value = document.querySelectorAll(selector).length;
    return [{value, said: `Found ${value || 'none'}`}];
  }
  const matches = findAll(selector);
  const elements = check.every ? matches : [matches[0]];
  if (read && read !== 'logs') {
    return isIn(GROUP_READERS, read)
      ? GROUP_READERS[read](matches.map(shown))
      : elements.map(element =>
          isIn(STATE_READERS, read)
            ? STATE_READERS[read](element)
            : LOOK_READERS[read](shown(element), expect),
        );
  }
  if (property) {
    return elements.map(element => readProperty(element, property, expect));
  }
  const findings = elements.map(element =>
    attribute
      ? readAttribute(element, attribute)
      : worded(textOf(element), 'It says', 'It shows no words'),
  );
  const needOnlyExist = expect === '' && !check.match;
  return needOnlyExist ? [] : findings;
}
