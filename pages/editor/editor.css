body {
  overflow: hidden;
}

.cm-editor {
  height: 100%;
}
.cm-editor.cm-focused {
  outline: none;
}
.cm-editor .cm-scroller {
  overflow: auto;
  overscroll-behavior: contain;
  /* Two fingers change the font size, and never zoom the page. */
  touch-action: pan-x pan-y;
  font-family: var(--font-code);
  line-height: var(--line-height);
  text-rendering: optimizeSpeed;
  scrollbar-width: thin;
  scrollbar-color: var(--edge) transparent;
}
.cm-editor .cm-content {
  padding: 8px 0 48px;
  caret-color: var(--brand);
}
/* It grows to fit. With no width, every layout would also measure the lines unwrapped. */
.cm-content.cm-lineWrapping {
  width: 0;
  min-width: 0;
}
/* With the gutter, this leaves a 390-wide phone 40 columns at the usual size. */
.cm-editor .cm-line {
  padding: 0 2px;
}
.cm-editor .cm-line.hanging {
  padding-left: calc(2px + min(var(--hang), 30vw));
  text-indent: calc(-1 * min(var(--hang), 30vw));
}
.hanging > * {
  text-indent: 0;
}
.unbroken {
  white-space: pre;
}
.cm-content ::selection {
  background: var(--selection);
}
.cm-editor .cm-panels {
  border: 0;
  background: none;
  color: inherit;
}

/* The backdrop's rules would cross out the code, so it gets rules of its own. */
[data-look='doodle'] .cm-editor {
  background: var(--page);
}
[data-look='doodle'] .cm-editor .cm-line {
  background-image: linear-gradient(to top, var(--pressed) 1px, transparent 0);
  background-size: 100% var(--line-height);
}

/* Line numbers and the current line */

.cm-editor .cm-scroller .cm-gutters {
  border: 0;
  background: none;
  color: var(--inkFaint);
  -webkit-user-select: none;
  user-select: none;
  cursor: pointer;
}
.cm-editor .cm-scroller[data-slid] .cm-gutters {
  background: var(--floating);
  box-shadow: 1px 0 var(--line);
}
.cm-editor .cm-lineNumbers .cm-gutterElement {
  min-width: calc(3ch + 8px);
  padding: 0 2px 0 6px;
  font-size: max(0.9em, 10px);
}
.cm-editor .cm-activeLine,
.cm-editor .cm-activeLineGutter {
  background: var(--raised);
}
.cm-lineNumbers .cm-activeLineGutter {
  box-shadow: inset 2px 0 var(--brand);
  color: var(--ink);
  font-weight: bold;
}

/* Folding */

.cm-editor .cm-foldGutter {
  width: 18px;
}
.cm-editor .cm-foldGutter .fold-arrow {
  display: grid;
  height: var(--line-height);
  padding: 0;
  place-items: center;
}
.fold-arrow::before {
  content: '';
  width: 5px;
  height: 5px;
  border: solid;
  border-width: 0 1.5px 1.5px 0;
  transform: translateY(-2px) rotate(45deg);
}
.fold-arrow.folded::before {
  color: var(--brand);
  transform: translateX(-2px) rotate(-45deg);
}
.folded-code {
  margin: 0 2px;
  padding: 0 1ch;
  border-radius: var(--radius-small);
  background: var(--tint);
  color: var(--onTint);
  cursor: pointer;
}

/* Colouring */

.tok-keyword {
  color: var(--keyword);
}
.tok-string {
  color: var(--string);
}
.tok-attribute {
  color: var(--attribute);
}
.tok-number {
  color: var(--number);
}
.tok-callable {
  color: var(--callable);
}
.tok-comment {
  color: var(--comment);
}
.tok-strong {
  font-weight: bold;
}
.tok-emphasis {
  font-style: italic;
}
.tok-struck {
  text-decoration: line-through;
}
[data-look='neon'] .tok-keyword {
  text-shadow: 0 0 7px;
}

/* Matches */

.cm-editor.cm-focused .cm-matchingBracket {
  background: none;
  box-shadow: 0 1px var(--inkFaint);
}
.cm-editor.cm-focused .cm-nonmatchingBracket {
  background: none;
}
.cm-editor .cm-searchMatch {
  border-radius: min(3px, var(--radius-small));
  background: none;
  box-shadow: 0 0 0 1px var(--warn);
}
.cm-editor .cm-searchMatch-selected {
  background: var(--warn);
}
.cm-editor .cm-searchMatch-selected,
.cm-editor .cm-searchMatch-selected * {
  color: var(--page);
  text-shadow: none;
}

/* Neon's and Terminal's cursors */

.cm-editor .cm-content.no-caret {
  caret-color: transparent;
}
.cursor-layer {
  display: none;
  pointer-events: none;
  animation: blink 1.1s steps(1) infinite;
}
/* Changing to a twin animation restarts it, so a moving cursor stays lit. */
.cursor-layer.blink-again {
  animation-name: blink-again;
}
.cm-focused .cursor-layer {
  display: block;
}
[data-look='neon'] .drawn-cursor {
  width: 2px;
  margin-left: -1px;
  background: var(--brand);
  box-shadow:
    0 0 4px 1px var(--brand),
    0 0 12px 2px var(--brand);
}
[data-look='terminal'] .drawn-cursor {
  width: 1ch;
  background: var(--brand);
  opacity: 0.55;
}
@keyframes blink {
  50% {
    opacity: 0;
  }
}
@keyframes blink-again {
  50% {
    opacity: 0;
  }
}
@media (prefers-reduced-motion: reduce) {
  .cm-editor .cursor-layer {
    animation: none;
  }
}
