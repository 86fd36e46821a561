import {usePartyResolver} from '../../hooks/usePartyResolver';
import {describeRecord} from '../../utils/call/callParty';
import {getRecordSummary} from '../../utils/call/callText';
import {formatListTime, formatTimer} from '../../utils/formatTime';
import {joinDetails} from '../../utils/joinDetails';
import {createExcerpt, matchesQuery} from '../../utils/searchText';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import MatchedText from './MatchedText';

/** Returns the company or number that made a call match, when its title did not. */
const findMatchingDetail = ({contact, formattedNumber}, title, query) =>
  !matchesQuery(title, query) &&
  [contact?.company, formattedNumber].find(
    text => text && matchesQuery(text, query),
  );

const CallResultRow = ({match: {call, transcriptMatch}, query, onPress}) => {
  const resolveParty = usePartyResolver();
  const {title, avatar} = describeRecord(call, resolveParty);

  const subtitle = transcriptMatch ? (
    <>
      {formatTimer(transcriptMatch.startMs / 1000, 2)} “
      <MatchedText
        text={createExcerpt(transcriptMatch.text, query)}
        query={query}
      />
      ”
    </>
  ) : (
    <MatchedText
      text={joinDetails(
        findMatchingDetail(resolveParty(call.remote), title, query),
        getRecordSummary(call),
      )}
      query={query}
    />
  );

  return (
    <ListRow
      leading={<Avatar {...avatar} />}
      title={title}
      query={query}
      subtitle={subtitle}
      time={formatListTime(call.startedAt)}
      onPress={onPress}
    />
  );
};

export default CallResultRow;
