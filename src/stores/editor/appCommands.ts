import type {AppCommand} from '../../protocol/editor';
import {saveDrafts} from '../drafts';
import {changeSettings, useSettings} from '../settings';
import type {EditorSession} from './EditorSession';
import {stepFontSize} from './fontSize';

export const APP_COMMANDS: Record<
  AppCommand,
  (session: EditorSession) => void
> = {
  run: ({briefing}) => briefing.surroundings.onRun?.(),
  save: () => saveDrafts(),
  format(session) {
    const {onFormat = () => session.format()} = session.briefing.surroundings;
    onFormat();
  },
  goToLine: ({store}) => store.setState({askingForLine: true}),
  closeFind: session => session.search(null),
  switchWrap: () =>
    changeSettings({wordWrap: !useSettings.getState().wordWrap}),
  largerText: () => stepFontSize(1),
  smallerText: () => stepFontSize(-1),
};

export const isAppCommand = (command: string): command is AppCommand =>
  command in APP_COMMANDS;
