import * as v from 'valibot';
import {percentEncode} from '../../../src/domain/references/addresses';
import {Requests, type Reply} from '../../../src/protocol/requests';
import prelude from '../frame/prelude?source';
import {GUARD_DECLARATIONS} from '../shared/injected';
import {
  fromFrameSchema,
  type FrameQuestion,
  type FromFrame,
  type ToFrame,
} from '../shared/messages';

const SANDBOX = 'allow-scripts allow-forms allow-modals';
const START_WAIT_MS = 2000;
const REMOVAL_WAIT_MS = 100;
const NO_FRAMES = "frame-src 'none'";
const PAGE_POLICY = [
  "default-src https: wss: data: blob: 'unsafe-inline' 'unsafe-eval'",
  "form-action 'none'",
  "object-src 'none'",
  'base-uri about:',
  NO_FRAMES,
].join('; ');

const policyTag = (policy: string) =>
  `<meta http-equiv="Content-Security-Policy" content="${policy}">`;

// The page inherits this base, against which only an #anchor resolves.
const WRAPPER = `<!doctype html><html lang="en"><title>Preview</title>
  <base href="about:srcdoc">
  <style>iframe{position:fixed;inset:0;width:100%;height:100%;border:0}</style>
  <body>`;

// A page's own `class Node` or `let history` must not replace the prelude's.
const KEPT_NAMES =
  'Array,Date,Element,Error,Event,FormData,JSON,Map,Math,Node,Number,Object,' +
  'Promise,Request,Response,Set,String,Symbol,Text,URL,' +
  'dispatchEvent,getComputedStyle,history,parent,scrollBy';

const PRELUDE = `${GUARD_DECLARATIONS}{const{${KEPT_NAMES}}=window;${prelude}}\n//# sourceURL=tagwren`;
const BLANK_PAGE = `<!doctype html>${policyTag(PAGE_POLICY)}<script src="data:text/javascript;charset=utf-8,${percentEncode(PRELUDE)}"></script>`;

/** Taking a frame down is slow, so what the user waits for can be painted first. */
export type Removal = 'now' | 'soon';

export type FrameNews = Exclude<FromFrame, Reply>;

/**
 * A sandboxed frame for one load of one page. The sandbox lets a frame navigate
 * itself, so it sits in a wrapper whose policy forbids that. It starts with only
 * the prelude, and is sent the user's page once that policy is in force.
 */
export class PageFrame {
  readonly element = document.createElement('iframe');
  /** Settles when the prelude has answered, or the frame is closed. */
  readonly started: Promise<void>;
  onNews?: (news: FrameNews) => void;

  private readonly inner: HTMLIFrameElement;
  private readonly requests = new Requests();
  private port?: MessagePort;
  private startTimer?: number;
  private markStarted?: () => void;

  constructor(parent: Element) {
    this.started = new Promise(resolve => (this.markStarted = resolve));
    this.keepBehind();
    parent.append(this.element);

    const wrapper = this.element.contentWindow!;
    wrapper.document.write(WRAPPER);
    wrapper.document.close();
    wrapper.addEventListener('message', ({source, ports: [port]}) => {
      if (port && !this.port && source === this.window) {
        wrapper.document.head.insertAdjacentHTML(
          'beforeend',
          policyTag(NO_FRAMES),
        );
        clearTimeout(this.startTimer);
        this.port = port;
        port.onmessage = ({data}) => this.receive(data);
        this.markStarted?.();
      }
    });
    this.inner = wrapper.document.createElement('iframe');
    this.inner.setAttribute('sandbox', SANDBOX);
    this.inner.srcdoc = BLANK_PAGE;
    this.insertUntilStarted(wrapper.document.body, START_WAIT_MS);
  }

  get window() {
    return this.inner.contentWindow;
  }

  bringToFront() {
    this.element.className = 'front';
    this.element.title = 'Page frame';
    this.element.removeAttribute('aria-hidden');
    this.element.removeAttribute('tabindex');
    this.inner.title = 'Your page';
  }

  send(message: ToFrame) {
    this.port?.postMessage(message);
  }

  /** False also if the frame is closed before it answers. */
  async ask(question: FrameQuestion): Promise<boolean> {
    return Boolean(
      this.port &&
      (await this.requests.ask(id => this.send({...question, id}))),
    );
  }

  close(when: Removal = 'now') {
    clearTimeout(this.startTimer);
    if (when === 'now') {
      this.element.remove();
    } else {
      this.send({type: 'mode', mode: 'quiet'});
      this.send({type: 'silence'});
      this.keepBehind();
      window.setTimeout(() => this.element.remove(), REMOVAL_WAIT_MS);
    }
    this.port?.close();
    this.port = undefined;
    this.onNews = undefined;
    this.requests.abandon();
    this.markStarted?.();
  }

  private keepBehind() {
    this.element.classList.remove('front');
    this.element.removeAttribute('title');
    this.element.setAttribute('aria-hidden', 'true');
    this.element.tabIndex = -1;
  }

  /** Just after a hang, a new frame can be given the dying process and never start. */
  private insertUntilStarted(body: HTMLElement, wait: number) {
    body.append(this.inner);
    this.startTimer = window.setTimeout(
      () => this.insertUntilStarted(body, wait * 2),
      wait,
    );
  }

  private receive(data: unknown) {
    const {success, output} = v.safeParse(fromFrameSchema, data);
    if (success && output.type === 'reply') {
      this.requests.settle(output);
    } else if (success && output.type !== 'reply') {
      this.onNews?.(output);
    }
  }
}
