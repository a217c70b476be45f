:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

/* No specificity, so that a text field can replace the ring with its own border. */
:where(:focus-visible) {
  outline: 2px solid light-dark(#1d4ed8, #8ab4ff);
}
