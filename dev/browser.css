:root {
  color-scheme: dark;
  background: #1c2027;
}

* {
  scrollbar-width: none;
  overflow-anchor: none;
  /* Important, because react-native-web's `font` shorthand resets it. */
  font-variant-emoji: unicode !important;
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
