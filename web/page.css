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

:focus-visible {
  outline: 2px solid light-dark(#1d4ed8, #8ab4ff);
}
