@font-face {
  font-family: 'Inter-Medium';
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../src/assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: 'PatrickHand-Regular';
  src: url('../src/assets/fonts/PatrickHand-Regular.ttf');
}
@font-face {
  font-family: 'VT323-Regular';
  src: url('../src/assets/fonts/VT323-Regular.ttf');
}

html {
  background: var(--window-dark);
}

@media (prefers-color-scheme: light) {
  html {
    background: var(--window-light);
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

#root {
  position: relative;
  display: flex;
  font-variant-ligatures: none;
}
