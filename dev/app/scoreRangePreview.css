/* Makes the community slider's browser implementation behave as the native ones do. */
[data-testid^='score-range-'] {
  /* Its track is inset by 10 px, against 16 on a phone. */
  width: calc(100% - 12px) !important;
  margin: 0 6px;
  /* Otherwise a touch drag navigates back, and a second mouse drag starts a selection. */
  touch-action: pan-y;
  user-select: none;
}
