import Button from './Button';

// At a larger scale, the longest label overlaps the title on a 320 pt screen.
const MAX_TEXT_SCALE = 1.2;

/** A text action in a screen's header. */
const HeaderButton = buttonProps => (
  <Button
    variant="link"
    maxFontSizeMultiplier={MAX_TEXT_SCALE}
    {...buttonProps}
  />
);

export default HeaderButton;
