import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import {formatSegmentTime} from '../../utils/call/transcriptText';
import HighlightedText from '../HighlightedText';
import Typography from '../Typography';

/** One turn of a transcript. isMarked tints the line that a search result led to. */
const TranscriptRow = ({
  segment,
  isOwn,
  isMarked,
  ranges,
  currentRangeIndex,
}) => (
  <View
    aria-selected={isMarked}
    className={clsx(
      'flex-row items-baseline gap-3 px-4 py-2',
      isMarked && 'bg-control-background',
    )}>
    <Typography
      variant="caption"
      color="text-secondary"
      isTabular
      maxFontSizeMultiplier={1.3}>
      {formatSegmentTime(segment.startMs)}
    </Typography>
    <View className="flex-1 gap-0.5">
      <Typography variant="label" color={isOwn ? 'link' : 'success'}>
        {segment.speakerName}
      </Typography>
      <Typography selectable>
        <HighlightedText
          text={segment.text}
          ranges={ranges}
          currentIndex={currentRangeIndex}
        />
      </Typography>
    </View>
  </View>
);

export default memo(TranscriptRow);
