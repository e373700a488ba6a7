@font-face {
  font-family: 'Inter-Regular';
  font-weight: 600 700;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}

body main {
  font-size: calc(15px * var(--font-scale));
  line-height: calc(1.6 / var(--font-scale));
}

.unloadable {
  display: inline-block;
  padding: 0.3em 0.7em;
  border: 1px dashed var(--edge);
  border-radius: var(--radius-small);
  color: var(--inkSoft);
  font-size: 0.85em;
}

/* A disabled control inside a link would swallow the click that holds the link. */
a * {
  pointer-events: none !important;
}

[data-look='neon'] :is(h1, h2, h3),
[data-look='terminal'] :is(h1, h2, h3) {
  text-shadow: 0 0 10px var(--brand);
}

[data-look='doodle'] :is(h1, h2) {
  border: 0;
  text-decoration: underline wavy var(--brand) 1.5px;
  text-underline-offset: 0.25em;
}

[data-look='doodle'] pre {
  border: 1.5px solid var(--ink);
  border-radius: 120px 6px 110px 8px / 7px 110px 6px 120px;
}
