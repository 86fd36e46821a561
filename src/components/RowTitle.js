import clsx from 'clsx';
import {useRowLineCount} from '../hooks/useRowLineCount';
import {getWordFitScale} from '../utils/getWordFitScale';
import MatchedText from './contact/MatchedText';
import Typography from './Typography';

// lineWidth is that of a title beside a text button on a 320 pt screen.
const TITLE_LAYOUT = {fontSize: 16, lineWidth: 208};

/** Returns the maxFontSizeMultiplier of a row's title and subtitle, so that the title stays the larger. */
export const getRowTextScale = (title = '') =>
  getWordFitScale(title, TITLE_LAYOUT);

/** The name in a list row, with the matches of query marked: one line, or all of it when enlarged. */
const RowTitle = ({text, query, color, className}) => (
  <Typography
    weight="semibold"
    color={color}
    numberOfLines={useRowLineCount() === 1 ? 1 : undefined}
    maxFontSizeMultiplier={getRowTextScale(text)}
    className={clsx('text-left', className)}>
    {query ? <MatchedText text={text} query={query} /> : text}
  </Typography>
);

export default RowTitle;
