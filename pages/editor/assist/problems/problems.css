/* It takes no room: its markers lie over the fold arrows' column. */
.cm-editor .cm-gutter.problem-gutter {
  position: relative;
  z-index: 1;
  width: 0;
  overflow: visible;
}
.cm-foldGutter .has-problem > * {
  visibility: hidden;
}
.cm-lint-marker {
  position: relative;
  display: grid;
  place-items: center;
  width: 18px;
  height: var(--line-height);
  cursor: pointer;
}
.cm-lint-marker > .line-icon {
  z-index: 1;
  width: 14px;
  height: 14px;
}
/* A thumb's worth of target, over the line's number. */
.cm-lint-marker::before {
  content: '';
  position: absolute;
  inset: -4px -6px -4px -20px;
}
.cm-lint-marker:active {
  opacity: 0.6;
}

.cm-editor .cm-content .cm-lintRange {
  padding: 0;
  background: none;
  text-decoration-line: underline;
  text-decoration-style: wavy;
  text-decoration-color: var(--bad);
  text-decoration-thickness: 1px;
  text-decoration-skip-ink: none;
  text-underline-offset: 0.22em;
}
.cm-editor .cm-content .cm-lintRange-warning {
  text-decoration-color: var(--warn);
}
.cm-editor .cm-content .cm-lintPoint::after {
  border-bottom-color: var(--bad);
}

.cm-editor .cm-tooltip.cm-tooltip-hover {
  border: 0;
  background: none;
}
.cm-editor .cm-tooltip .cm-diagnostic {
  max-width: 340px;
  margin: 0;
  padding: 8px 12px;
  border: 1px solid var(--edge);
  border-radius: var(--radius-medium);
  background: var(--floating);
  color: var(--ink);
  font: calc(13px * var(--font-scale)) / 19px var(--font-ui);
}
