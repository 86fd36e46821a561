import groupBy from 'lodash/groupBy';
import {usePagedList} from '../../hooks/usePagedList';
import {useParty} from '../../hooks/useParty';
import {useStore} from '../../hooks/useRuntime';
import {formatClockTime, formatDayLabel} from '../../utils/formatTime';
import {joinDetails} from '../../utils/joinDetails';
import EmptyState from '../EmptyState';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import ListState from '../ListState';
import PageFooter from './PageFooter';
import SectionedList from './SectionedList';

const KINDS = {
  call: {icon: 'call-outline', label: 'Call blocked'},
  sms: {icon: 'chatbox-outline', label: 'Text blocked'},
};

const BlockedAttemptRow = ({attempt: {e164, kind, occurredAt}}) => {
  const {name, isKnown, formattedNumber} = useParty({e164});
  return (
    <ListRow
      leading={<IconTile icon={KINDS[kind].icon} tone="danger" size={44} />}
      title={name}
      subtitle={joinDetails(KINDS[kind].label, isKnown && formattedNumber)}
      time={formatClockTime(occurredAt)}
    />
  );
};

/** The log of blocked calls and texts, by day. */
const BlockedAttemptList = () => {
  const log = usePagedList(
    useStore('blockList', state => state.fetchAttemptPage),
  );
  const sections = Object.entries(
    groupBy(log.items, ({occurredAt}) => formatDayLabel(occurredAt)),
  ).map(([title, items]) => ({title, items}));

  return (
    <SectionedList
      sections={sections}
      renderRow={attempt => <BlockedAttemptRow attempt={attempt} />}
      ListFooterComponent={<PageFooter list={log} />}
      onEndReached={log.loadMore}>
      <ListState
        isLoading={log.isLoading}
        error={log.error}
        errorTitle="Couldn’t load the log"
        onRetry={log.retry}>
        <EmptyState
          icon="shield-checkmark-outline"
          title="Nothing blocked yet"
          message="When a blocked number calls or texts, the time shows here."
        />
      </ListState>
    </SectionedList>
  );
};

export default BlockedAttemptList;
