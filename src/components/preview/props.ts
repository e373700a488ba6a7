import type {Place} from '../../protocol/previewReports';
import type {PreviewSession} from '../../stores/preview';

export interface SessionProps {
  session: PreviewSession;
  /** Shows a line of one of the site's files. */
  onJump?(place: Place): void;
}
