/* React Native for Web draws the thumb of an active switch in teal; on a phone it stays white. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
