import {ImportReportDialog} from './ImportReportDialog';
import {JobDialog} from './JobDialog';

/** Mounted once, above the screens. */
export function TransferDialogs() {
  return (
    <>
      <JobDialog />
      <ImportReportDialog />
    </>
  );
}
