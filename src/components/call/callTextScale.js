/** The maxFontSizeMultiplier of the ringing and in-call text, which shares a fixed height with the controls. */
export const MAX_CALL_TEXT_SCALE = 1.4;
