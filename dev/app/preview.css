/* Makes the community slider's browser implementation behave as the native ones do. */
[data-testid^='score-range-'] {
  /* Its track is inset by 10 px, against 16 on a phone. */
  width: calc(100% - 12px) !important;
  margin: 0 6px;
  /* Otherwise a touch drag navigates back, and a second mouse drag starts a selection. */
  touch-action: pan-y;
  user-select: none;
}

/* React Native for Web draws the thumb of an active switch in teal; on a phone it stays white. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* iOS breaks Korean between words. */
* {
  word-break: keep-all;
}

/* A field shows its focus with its own border. */
input:focus {
  outline: none;
}
