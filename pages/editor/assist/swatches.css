.swatch {
  position: relative;
  display: inline-block;
  box-sizing: border-box;
  width: 1em;
  height: 1em;
  margin: 0 0.4em 0 0.1em;
  border: 1px solid var(--inkFaint);
  border-radius: min(var(--radius-small), 0.25em);
  vertical-align: -0.15em;
}

/* The real control lies unseen over the swatch, and is larger, for a thumb. */
.swatch > input {
  position: absolute;
  top: -0.45em;
  left: -0.7em;
  width: 2em;
  height: 1.8em;
  padding: 0;
  border: 0;
  font-size: inherit;
  opacity: 0;
  cursor: pointer;
}

.unbroken {
  white-space: pre;
}
