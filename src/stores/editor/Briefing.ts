import {shallow} from 'zustand/shallow';
import type {Theme} from '../../domain/appearance';
import type {Settings} from '../../domain/settings';
import {connectAssist, type AssistSetup} from '../assist';
import {useSettings} from '../settings';
import type {EditorPage} from './EditorPage';

/** What the screen around the editor offers it. */
export interface Surroundings extends AssistSetup {
  onRun?(): void;
  onFormat?(): void;
}

const editorSettings = ({tabSize, autoClose, wordWrap}: Settings) => ({
  tabSize,
  autoClose,
  wordWrap,
});

/** Keeps the page told of all but the text: theme, settings and surroundings. */
export class Briefing {
  surroundings: Surroundings = {};
  readonly assist = connectAssist(message =>
    this.page.send({type: 'assist', message}),
  );
  private theme?: Theme;

  constructor(private readonly page: EditorPage) {}

  follow(): () => void {
    const unsubscribe = useSettings.subscribe((now, before) =>
      this.sendSettings(now, before),
    );
    return () => {
      unsubscribe();
      this.assist.close();
    };
  }

  wear(theme: Theme) {
    this.theme = theme;
    this.page.send({type: 'theme', theme});
  }

  /** A screen makes new handlers whenever it renders, which is no news to the page. */
  surround(next: Surroundings) {
    const {site, onOpenTag} = this.surroundings;
    this.surroundings = next;
    if (site !== next.site || !onOpenTag !== !next.onOpenTag) {
      this.sendSurroundings();
    }
  }

  sendAll() {
    if (this.theme) {
      this.wear(this.theme);
    }
    this.sendSettings(useSettings.getState());
    this.sendSurroundings();
  }

  private sendSurroundings() {
    const {site, onOpenTag} = this.surroundings;
    this.assist.configure({
      site,
      onOpenTag: onOpenTag && (tag => this.surroundings.onOpenTag?.(tag)),
    });
  }

  private sendSettings(now: Settings, before?: Settings) {
    const settings = editorSettings(now);
    if (!before || !shallow(settings, editorSettings(before))) {
      this.page.send({type: 'settings', settings});
    }
    if (now.fontSize !== before?.fontSize) {
      this.page.send({type: 'fontSize', size: now.fontSize});
    }
  }
}
