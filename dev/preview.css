/* A phone's window never scrolls; a browser's would, to show a focused field. */
html,
body,
#root {
  overflow: clip !important;
  /* The stack navigator leaves a fixed height behind when it unmounts. */
  height: 100% !important;
}

/* A phone draws no focus outline around a text field. */
input,
textarea {
  outline: none;
}

/*
 * react-native-safe-area-context reads the insets from the padding of a hidden element, which it
 * sets to env(safe-area-inset-*). A desktop browser reports zero, so these are a phone's values.
 */
body > div[style*="safe-area-inset"] {
  padding: 47px 0 34px !important;
}

@media (max-width: 320px) {
  body > div[style*="safe-area-inset"] {
    padding: 20px 0 0 !important;
  }
}
