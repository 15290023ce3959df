:root {
  color-scheme: dark;
  background: #1c2027;
}

* {
  scrollbar-width: none;
}

/* Fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}
