html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* Fixed, so that nothing a page does can scroll it. No theme touches it. */
.stage {
  position: fixed;
  top: 0;
  left: 0;
  overflow: clip;
  background: white;
  transform-origin: 0 0;
}

/* A dark page would otherwise start with a white flash. */
.stage:not(:has(.front)) {
  opacity: 0;
}

/* A page loads behind the one in front, so a refresh never flashes. */
iframe {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  border: 0;
  background: white;
}

iframe.front {
  z-index: 1;
}

/* With `display: none` a page has no layout to check. */
iframe.unseen {
  position: fixed;
  visibility: hidden;
}

/* The colours that browsers' own inspectors use. */
.outline {
  position: absolute;
  z-index: 2;
  border: solid rgb(246 178 107 / 55%);
  pointer-events: none;
}

.outline div {
  box-sizing: border-box;
  height: 100%;
  border: solid rgb(255 229 153 / 66%);
}

.outline div div {
  border-color: rgb(147 196 125 / 55%);
  background: rgb(111 168 220 / 45%) padding-box;
}
