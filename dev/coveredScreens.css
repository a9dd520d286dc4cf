/*
 * The web stack navigator hides a covered screen with `display: none`. FlashList then measures
 * every row as 0 px high and mounts all of them. This keeps the screen's layout, as a phone does.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
