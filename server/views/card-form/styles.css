@font-face {
  font-family: 'IBM Plex Sans';
  src: url('regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  src: url('strong.ttf');
  font-display: swap;
}

:root {
  --brand: #0b5c6b;
  --error: #b91c1c;
  --quiet: #556270;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  padding: 16px;
  background: #f6f8f9;
  color: #14202b;
  font:
    15px/1.4 'IBM Plex Sans',
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin: clamp(0px, 6vw - 24px, 48px) 0 16px;
  color: var(--brand);
  font-size: 22px;
  font-weight: 600;
}
header svg {
  width: 30px;
  fill: currentColor;
  fill-rule: evenodd;
}
main {
  max-width: 440px;
  margin: auto;
  padding: 24px;
  border: 1px solid #e2e8ec;
  border-radius: 18px;
  background: #fff;
}
h1 {
  font-size: 22px;
  font-weight: 600;
}
h1 + p {
  margin: 4px 0 16px;
  color: var(--quiet);
}

form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
}
.full {
  grid-column: 1 / -1;
}
label {
  display: block;
  margin-bottom: 4px;
  font-size: 13px;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #8593a0;
  border-radius: 12px;
  color: inherit;
  font: inherit;
  /* Below 16px, Safari zooms the page when a field takes focus. */
  font-size: 16px;
}
input::placeholder {
  color: var(--quiet);
}
input:focus {
  outline: 2px solid var(--brand);
  outline-offset: -1px;
}
input[aria-invalid='true'] {
  border-color: var(--error);
}
.field-error:not(:empty) {
  margin-top: 4px;
  color: var(--error);
  font-size: 13px;
}
.alert {
  margin-bottom: 16px;
  padding: 12px;
  border-radius: 12px;
  background: #fdeded;
  color: var(--error);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: #fff;
  font: inherit;
  font-size: 17px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover,
.button:active {
  opacity: 0.85;
}
.button.plain {
  margin-top: -8px;
  background: none;
  color: var(--brand);
  font-size: 15px;
}
.footnote {
  margin-top: 8px;
  color: var(--quiet);
  font-size: 13px;
  text-align: center;
}
