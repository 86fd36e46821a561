import {findMatchRanges} from '../../utils/searchText';
import HighlightedText from '../HighlightedText';

/** Renders text, inside a Typography, with the matches of query marked. */
const MatchedText = ({text, query = ''}) => (
  <HighlightedText text={text} ranges={findMatchRanges(text, query)} />
);

export default MatchedText;
