import {useStore} from '../../hooks/useRuntime';
import {selectPresence} from '../../stores/contact/colleaguesStore';
import {
  formatExtensions,
  getPresenceLabel,
} from '../../utils/contact/directory';
import {joinDetails} from '../../utils/joinDetails';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import MatchedText from './MatchedText';

/** A colleague with extensions and live presence. Other props go to ListRow. */
const ColleagueRow = ({colleague, query, ...rowProps}) => {
  const presence = useStore('colleagues', selectPresence(colleague.id));

  return (
    <ListRow
      leading={
        <Avatar id={colleague.id} name={colleague.name} presence={presence} />
      }
      title={colleague.name}
      query={query}
      subtitle={
        <MatchedText
          text={joinDetails(
            formatExtensions(colleague),
            getPresenceLabel(presence),
          )}
          query={query}
        />
      }
      {...rowProps}
    />
  );
};

export default ColleagueRow;
