import {Text} from 'react-native';

/**
 * Renders text, inside a Typography, with ranges marked. ranges is an ascending list of
 * disjoint {start, end} offsets in UTF-16 code units; the one at currentIndex stands out.
 */
const HighlightedText = ({text, ranges, currentIndex = -1}) => (
  <>
    {ranges.map(({start, end}, index) => (
      <Text key={start}>
        {text.slice(ranges[index - 1]?.end ?? 0, start)}
        <Text
          testID={index === currentIndex ? 'current-highlight' : 'highlight'}
          className={
            index === currentIndex
              ? 'rounded bg-highlight-current text-on-highlight'
              : 'rounded bg-highlight text-on-highlight'
          }>
          {text.slice(start, end)}
        </Text>
      </Text>
    ))}
    {text.slice(ranges.at(-1)?.end ?? 0)}
  </>
);

export default HighlightedText;
