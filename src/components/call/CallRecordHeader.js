import {usePartyResolver} from '../../hooks/usePartyResolver';
import {describeRecord} from '../../utils/call/callParty';
import {formatDayAndTime, formatDurationInUnits} from '../../utils/formatTime';
import {joinDetails} from '../../utils/joinDetails';
import Avatar from '../Avatar';
import ListRow from '../ListRow';

/** Who a past call was with, when, and for how long. */
const CallRecordHeader = ({record}) => {
  const {title, avatar} = describeRecord(record, usePartyResolver());
  const durationSec = record.voicemail?.durationSec ?? record.durationSec;

  return (
    <ListRow
      leading={<Avatar {...avatar} />}
      title={title}
      subtitle={joinDetails(
        formatDayAndTime(record.startedAt),
        formatDurationInUnits(durationSec),
      )}
    />
  );
};

export default CallRecordHeader;
