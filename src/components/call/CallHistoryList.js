import {FlashList} from '@shopify/flash-list';
import {isSameDay} from 'date-fns/isSameDay';
import {useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useClearMissedCalls} from '../../hooks/call/useClearMissedCalls';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatDayLabel} from '../../utils/formatTime';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import ListState from '../ListState';
import SectionHeader from '../SectionHeader';
import Spinner from '../Spinner';
import CallRecordActions from './CallRecordActions';
import CallRecordRow from './CallRecordRow';

// A new call must push the list down, not appear above its top edge.
const SCROLL_ANCHORING = {disabled: true};

const insertDayHeaders = records =>
  records.flatMap((record, index) => {
    const row = {type: 'call', key: record.id, record};
    const startsDay =
      index === 0 || !isSameDay(record.startedAt, records[index - 1].startedAt);
    return startsDay
      ? [{type: 'day', key: `day-${record.id}`, time: record.startedAt}, row]
      : [row];
  });

const CallHistoryList = ({onOpenKeypad}) => {
  const {records, isLoaded, isLoadingMore, error, synchronize, loadMore} =
    useStore('callHistory', state => state);
  const isOffline = useIsOffline();
  const items = useMemo(() => insertDayHeaders(records), [records]);
  const [sheet, setSheet] = useState(null);
  const handleShowActions = useCallback(
    record => setSheet({record, isVisible: true}),
    [],
  );
  useClearMissedCalls();

  if (records.length === 0) {
    return (
      <ListState
        isLoading={!isLoaded}
        error={isLoaded ? null : error}
        errorTitle="Couldn’t load your calls"
        onRetry={synchronize}>
        <EmptyState
          icon="call-outline"
          title="No calls yet"
          message="The calls you make, take and miss will appear here."
          action={{label: 'Make a call', onPress: onOpenKeypad}}
        />
      </ListState>
    );
  }

  const renderItem = ({item}) =>
    item.type === 'day' ? (
      <SectionHeader title={formatDayLabel(item.time)} />
    ) : (
      <CallRecordRow record={item.record} onShowActions={handleShowActions} />
    );

  return (
    <View className="flex-1">
      {error && !isOffline && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="Couldn’t update your calls"
          message={getErrorMessage(error)}
          action={{label: 'Retry', onPress: synchronize}}
          className="mx-4 mt-1"
        />
      )}
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={loadMore}
        ListFooterComponent={
          <View className="min-h-11 justify-center">
            {isLoadingMore && <Spinner />}
          </View>
        }
      />
      {sheet && (
        <CallRecordActions
          {...sheet}
          onClose={() => setSheet({...sheet, isVisible: false})}
        />
      )}
    </View>
  );
};

export default CallHistoryList;
