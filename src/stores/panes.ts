/** Which of two panes show. Beside a preview, the editor is the first. */
export type PanesShown = 'first' | 'both' | 'second';
