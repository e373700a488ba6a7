import {create} from 'zustand';
import type {Remark} from '../../domain/transfer/importPlan';

export interface ImportReport {
  title: string;
  /** Picked files that did not become projects. */
  refused: Remark[];
  leftOut: Remark[];
  guessedNames: string[];
  junkCount: number;
}

/** Set after an import that has more to tell than a toast can. */
export const useImportReport = create<{report: ImportReport | null}>(() => ({
  report: null,
}));

export const closeImportReport = () => useImportReport.setState({report: null});
