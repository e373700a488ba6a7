/*
 * One row along the foot of the editor, where a thumb rests, in place of a
 * list over the next lines. CodeMirror places tooltips by inline style.
 */
.cm-editor .cm-tooltip.cm-tooltip-autocomplete {
  position: fixed !important;
  inset: auto 0 0 !important;
  height: 43px !important;
  border: 0;
  border-top: 1px solid var(--line);
  background: var(--floating);
}
.cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul[role] {
  display: flex;
  min-width: 0;
  max-width: none;
  max-height: none;
  padding: 0 5px;
  overflow: auto hidden;
  font: 14px var(--font-code);
  font-variant-ligatures: none;
  scrollbar-width: none;
}
.cm-editor .cm-tooltip-autocomplete > ul::before,
.cm-editor .cm-tooltip-autocomplete > ul::after {
  display: none;
}
.cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul[role] > li[role] {
  flex: none;
  padding: 5px 3px;
  background: none;
  color: var(--inkSoft);
}
.cm-tooltip-autocomplete .cm-completionLabel {
  display: block;
  box-sizing: border-box;
  min-width: 44px;
  padding: 0 11px;
  border: 1px solid var(--edge);
  border-radius: var(--radius-full);
  line-height: 31px;
  text-align: center;
}
.cm-editor .cm-tooltip-autocomplete .cm-completionMatchedText {
  color: var(--onTint);
  font-weight: bold;
  text-decoration: none;
}
.cm-tooltip-autocomplete li:active > .cm-completionLabel,
.cm-tooltip-autocomplete [aria-selected] > .cm-completionLabel {
  border-color: var(--brand);
  background: var(--tint);
  color: var(--onTint);
}
[data-look='doodle'] .cm-tooltip-autocomplete .cm-completionLabel {
  border-radius: 60px 8px 50px 7px / 7px 50px 8px 60px;
}
