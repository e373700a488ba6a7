import {absolute, goTo, refuseToLeave} from './location';
import {listenFirst, readAttribute, startTimer} from './natives';
import {patchMethod} from './patch';

const defaultActions = new WeakMap<Event, () => void>();

function takeOver(event: Event) {
  const action = defaultActions.get(event);
  if (action && !event.defaultPrevented) {
    event.preventDefault();
    action();
  }
}

/** Acts in the browser's place once the page's handlers have had their say. */
function replaceDefault(event: Event, action: () => void) {
  const path = event.composedPath();
  const last = event.bubbles ? path.at(-1) : path[0];
  const listening = new AbortController();
  defaultActions.set(event, action);
  for (const target of path) {
    for (const capture of [true, false]) {
      const listener = (heard: Event) => {
        if (
          heard === event &&
          (event.cancelBubble || (target === last && !capture))
        ) {
          takeOver(event);
        }
      };
      target.addEventListener(event.type, listener, {
        capture,
        signal: listening.signal,
      });
    }
  }
  startTimer(() => listening.abort());
}

const isLink = (target: EventTarget): target is Element =>
  target instanceof Element && target.matches(':any-link');

function onClick(event: Event) {
  const link = event.composedPath().find(isLink);
  const address =
    link && (readAttribute(link, 'href') ?? readAttribute(link, 'xlink:href'));
  if (
    link &&
    typeof address === 'string' &&
    !/^\s*javascript:/i.test(address)
  ) {
    replaceDefault(event, () => {
      const name = readAttribute(link, 'download');
      if (name === null) {
        goTo(readAttribute(link, 'href') ?? address, 'link');
      } else {
        refuseToLeave('download', name || address);
      }
    });
  }
}

function formSetting(form: Element, submitter: Element | null, name: string) {
  const chosen = submitter && readAttribute(submitter, `form${name}`);
  return chosen ?? readAttribute(form, name) ?? '';
}

function refuseForm(form: HTMLFormElement, submitter: Element | null = null) {
  const action = absolute(formSetting(form, submitter, 'action'));
  const fields = [...new FormData(form)].map(([name, value]) => [
    name,
    String(value),
  ]);
  const inAddress =
    fields.length > 0 &&
    !/^post$/i.test(formSetting(form, submitter, 'method'));
  refuseToLeave(
    'form',
    inAddress
      ? `${action.replace(/[?#].*/, '')}?${new URLSearchParams(fields)}`
      : action,
  );
}

/** The policies behind this would also stop a page, but leave it blank. */
export function blockNavigation() {
  listenFirst('click', onClick);
  listenFirst('submit', event => {
    const {target: form, submitter, isTrusted} = event;
    if (
      isTrusted &&
      form instanceof HTMLFormElement &&
      !/^dialog$/i.test(formSetting(form, submitter, 'method'))
    ) {
      replaceDefault(event, () => refuseForm(form, submitter));
    }
  });

  // After this call no listener runs, ours included.
  patchMethod(
    Event.prototype,
    'stopImmediatePropagation',
    (stop, _args, event) => {
      takeOver(event);
      stop();
    },
  );
  // A link that is not in the document is heard by nothing else.
  patchMethod(HTMLElement.prototype, 'click', (click, _args, element) => {
    if (!element.isConnected) {
      element.addEventListener('click', onClick, {capture: true, once: true});
    }
    click();
  });
  patchMethod(HTMLFormElement.prototype, 'submit', (_submit, _args, form) =>
    refuseForm(form),
  );
  patchMethod(window, 'open', (_open, [address]) => {
    refuseToLeave('script', absolute(String(address || 'about:blank')));
    return null;
  });
}
