import type {FromPreview} from '../../protocol/preview';
import {appendEntries} from './consoleLog';
import {departureNotice, QUESTION_NOTICE} from './notices';
import type {PreviewState} from './state';

/** What a message from the preview changes on the screen, if anything. */
export function applyReport(
  state: PreviewState,
  message: FromPreview,
  paths: () => string[],
): Partial<PreviewState> {
  switch (message.type) {
    case 'shown': {
      const hasNotes = message.notes.length + state.notes.length > 0;
      return {
        failure: null,
        // For scripts, a stop ends when they are allowed to run.
        ...(!message.scripted && {stop: null}),
        ...(hasNotes && {notes: appendEntries([], message.notes)}),
        ...(message.reloaded && {entries: [], notice: null, inspected: null}),
      };
    }
    case 'console':
      return {
        entries: appendEntries(
          message.cleared ? [] : state.entries,
          message.entries,
        ),
      };
    case 'failed':
      return {failure: message.message};
    case 'question':
      return {notice: QUESTION_NOTICE};
    case 'departure':
      return {
        notice: departureNotice(message.departure, state.address.path, paths()),
      };
    case 'inspected':
      return {inspected: state.inspecting ? message.element : null};
    default:
      return state;
  }
}
