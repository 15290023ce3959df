:root {
  color-scheme: dark;
  font-variant-emoji: unicode;
  background: #1c2027;
}

* {
  scrollbar-width: none;
  overflow-anchor: none;
}

/* Fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}

/* Otherwise the browser treats a swipe as a scroll, and delays its touch events. */
[data-testid='conversation-row'] {
  touch-action: pan-y;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
