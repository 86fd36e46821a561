import Typography from '../Typography';

const LARGE_TEXT_LIMIT = 15;
const VISIBLE_CHARACTER_LIMIT = 22;

/** The digits above a keypad. A long entry shrinks, and then shows its end. */
const DialedDigits = ({text, ...textProps}) => (
  <Typography
    variant={text.length > LARGE_TEXT_LIMIT ? 'title' : 'keypad'}
    weight="medium"
    numberOfLines={1}
    maxFontSizeMultiplier={1.1}
    className="max-w-full text-center"
    {...textProps}>
    {text.length > VISIBLE_CHARACTER_LIMIT
      ? `…${text.slice(-VISIBLE_CHARACTER_LIMIT)}`
      : text}
  </Typography>
);

export default DialedDigits;
