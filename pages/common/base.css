@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-latin-400-normal.woff2');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
}
@font-face {
  font-family: 'VT323-Regular';
  src: url('@fontsource/vt323/files/vt323-latin-400-normal.woff2');
}
@font-face {
  font-family: 'PatrickHand-Regular';
  src: url('@fontsource/patrick-hand/files/patrick-hand-latin-400-normal.woff2');
}

/* No background: the app's backdrop shows through. */
html,
body {
  height: 100%;
  margin: 0;
  color: var(--ink);
  font-family: var(--font-ui);
  font-variant-ligatures: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}
