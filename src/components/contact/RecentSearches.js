import {ScrollView, View} from 'react-native';
import {useStore} from '../../hooks/useRuntime';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import SectionHeader from '../SectionHeader';
import Touchable from '../Touchable';
import Typography from '../Typography';

/** What Search shows before a query: the recent ones, or what can be found. */
const RecentSearches = ({onSelect}) => {
  const queries = useStore('search', state => state.recentQueries);
  const clearQueries = useStore('search', state => state.clearRecentQueries);

  if (queries.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Search everything"
        message="Find messages, files, calls, transcripts and contacts."
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="flex-row items-center justify-between pr-2">
        <SectionHeader title="Recent" />
        <Button
          variant="link"
          textVariant="secondary"
          label="Clear"
          className="mt-2.5"
          aria-label="Clear recent searches"
          onPress={clearQueries}
        />
      </View>
      {queries.map(query => (
        <Touchable
          key={query}
          feedback="highlight"
          className="min-h-12 flex-row items-center gap-3 px-4"
          onPress={() => onSelect(query)}>
          <Icon name="time-outline" size={20} color="text-secondary" />
          <Typography numberOfLines={1} className="flex-1">
            {query}
          </Typography>
        </Touchable>
      ))}
    </ScrollView>
  );
};

export default RecentSearches;
