import {View} from 'react-native';
import ClearSearchButton from '../ClearSearchButton';
import IconButton from '../IconButton';
import SearchField from '../SearchField';
import Typography from '../Typography';

/** onStep receives -1 for the previous match and 1 for the next. */
const TranscriptSearchBar = ({
  query,
  matchIndex,
  matchCount,
  onQueryChange,
  onStep,
}) => {
  const stepper = (
    <View className="flex-row items-center">
      <Typography
        accessibilityLiveRegion="polite"
        variant="caption"
        color="text-secondary"
        maxFontSizeMultiplier={1.3}
        isTabular>
        {matchCount > 0 ? `${matchIndex + 1} of ${matchCount}` : 'No matches'}
      </Typography>
      {matchCount > 0 ? (
        <>
          <IconButton
            variant="muted"
            icon="chevron-up"
            size={19}
            label="Previous match"
            onPress={() => onStep(-1)}
          />
          <IconButton
            variant="muted"
            icon="chevron-down"
            size={19}
            label="Next match"
            onPress={() => onStep(1)}
          />
        </>
      ) : (
        <ClearSearchButton onPress={() => onQueryChange('')} />
      )}
    </View>
  );

  return (
    <View className="px-4 py-1.5">
      <SearchField
        placeholder="Search this call"
        value={query}
        trailing={query.trim() === '' ? undefined : stepper}
        onChangeText={onQueryChange}
      />
    </View>
  );
};

export default TranscriptSearchBar;
