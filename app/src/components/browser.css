/* What React Native's styles cannot say. A field's frame shows its own focus. */
:focus-visible {
  outline: 2px solid #0b5c6b;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #ffffff;
}

input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
  box-shadow: none;
}

/* The browser's splash screen, which the first screen covers. */
#root {
  background: #f6f8f9 url('/splash.png') center / 64px no-repeat;
}

/* React Native for Web resets this only once its script runs, which would move the splash screen. */
body {
  margin: 0;
}
