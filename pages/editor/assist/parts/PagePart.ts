import type {Jobs} from './offer';

export function runOnPage<Offered extends Jobs>(source: string): Offered {
  let offered: Offered | undefined;
  const script = document.createElement('script');
  script.textContent = source;
  script.addEventListener('offer', event => {
    offered = (event as CustomEvent<Offered>).detail;
  });
  document.head.appendChild(script).remove();
  if (!offered) {
    throw new Error('A part of the editor did not start.');
  }
  return offered;
}

/** Code that runs on the page's thread, fetched when it is first needed. */
export class PagePart<Offered extends Jobs> {
  /** Set once it has loaded. */
  jobs?: Offered;
  private loading?: Promise<Offered>;

  constructor(private readonly loadSource: () => Promise<string>) {}

  load(): Promise<Offered> {
    this.loading ??= this.loadSource().then(
      source => (this.jobs = runOnPage<Offered>(source)),
      error => {
        this.loading = undefined;
        throw error;
      },
    );
    return this.loading;
  }
}
