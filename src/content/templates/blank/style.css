body {
  margin: 1rem;
  font-family: system-ui, sans-serif;
  line-height: 1.5;
}

/* Pictures shrink to fit the screen */
img {
  max-width: 100%;
}
