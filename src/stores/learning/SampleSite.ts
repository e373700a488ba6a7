import {loadMedia, MEDIA_NAMES} from '../../content/media';
import {
  SAMPLE_FILES,
  sampleFiles,
  type Sample,
} from '../../domain/learning/samples';
import type {Site, SiteChange} from '../../domain/site';

let lastStamp = 0;

/** A lesson's, challenge's or tag's code, with the media that it may use. */
export class SampleSite implements Site {
  private readonly listeners = new Set<(change: SiteChange) => void>();
  private readonly firstStamp = String(++lastStamp);
  private stamp = this.firstStamp;

  constructor(
    readonly id: string,
    public sample: Sample,
  ) {}

  setCode(code: string, change: SiteChange) {
    if (code !== this.sample.code) {
      this.sample = {...this.sample, code};
      this.stamp = String(++lastStamp);
      this.listeners.forEach(listener => listener(change));
    }
  }

  files() {
    const edited = SAMPLE_FILES[this.sample.lang];
    return [
      ...sampleFiles(this.sample).map(({name}) => ({
        path: name,
        stamp: name === edited ? this.stamp : this.firstStamp,
      })),
      ...MEDIA_NAMES.map(path => ({path, stamp: 'media', bundled: true})),
    ];
  }

  async read(path: string) {
    const file = sampleFiles(this.sample).find(({name}) => name === path);
    return file ? file.content : loadMedia(path);
  }

  subscribe(listener: (change: SiteChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
