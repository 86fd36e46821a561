import {useNavigation} from '@react-navigation/native';
import {
  getCallRoute,
  getMessageRoute,
} from '../../utils/contact/describeHistory';
import Button from '../Button';
import ListState from '../ListState';
import CallResultRow from './CallResultRow';
import ColleagueRow from './ColleagueRow';
import ContactRow from './ContactRow';
import MessageResultRow from './MessageResultRow';
import PageFooter from './PageFooter';
import SectionedList from './SectionedList';

const SECTION_TITLES = {
  contacts: 'Contacts',
  messages: 'Messages',
  calls: 'Calls',
};

/** A call opens at the matching line, else at its voicemail or transcript, else in the other party's history. */
const getCallMatchRoute = ({call, transcriptMatch}) => {
  if (transcriptMatch && !call.voicemail) {
    return ['Transcript', {callId: call.id, startMs: transcriptMatch.startMs}];
  }
  const party = [call.remote, ...call.participants].find(
    ({userId, e164}) => userId || e164,
  );
  return (
    getCallRoute(call) ??
    (party
      ? ['ContactProfile', {userId: party.userId, e164: party.e164}]
      : ['Tabs', {screen: 'Calls'}])
  );
};

/** The results of useSearchResults. children shows when there are none. */
const SearchResultList = ({
  results,
  query,
  type,
  onOpenResult,
  onShowAll,
  children,
}) => {
  const navigation = useNavigation();
  const sections = Object.entries(SECTION_TITLES).map(([section, title]) => ({
    title: type === 'files' ? 'Files' : title,
    items: results.items.filter(item => item.section === section),
  }));

  const getRowProps = route => ({
    query,
    onPress: () => {
      onOpenResult();
      navigation.navigate(...route);
    },
  });

  const renderRow = ({rowType, section, value}) => {
    switch (rowType) {
      case 'colleague':
        return (
          <ColleagueRow
            colleague={value}
            {...getRowProps(['ContactProfile', {userId: value.id}])}
          />
        );
      case 'contact':
        return (
          <ContactRow
            contact={value}
            {...getRowProps(['ContactProfile', {contactId: value.id}])}
          />
        );
      case 'message':
        return (
          <MessageResultRow
            message={value}
            {...getRowProps(getMessageRoute(value))}
          />
        );
      case 'call':
        return (
          <CallResultRow
            match={value}
            {...getRowProps(getCallMatchRoute(value))}
          />
        );
      default:
        return (
          <Button
            variant="link"
            textVariant="secondary"
            label={`See all ${section}`}
            className="ml-16 self-start"
            onPress={() => onShowAll(section)}
          />
        );
    }
  };

  return (
    <SectionedList
      sections={sections}
      resetKey={`${type}:${query}`}
      renderRow={renderRow}
      ListFooterComponent={<PageFooter list={results} />}
      onEndReached={results.loadMore}>
      <ListState
        isLoading={results.isLoading}
        error={results.error}
        errorTitle="Couldn’t search"
        onRetry={results.retry}>
        {children}
      </ListState>
    </SectionedList>
  );
};

export default SearchResultList;
