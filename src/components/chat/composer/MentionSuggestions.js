import {getMentionQuery} from '../../../utils/chat/mentions';
import {matchesQuery} from '../../../utils/searchText';
import PartyAvatar from '../../contact/PartyAvatar';
import Touchable from '../../Touchable';
import Typography from '../../Typography';

const MAX_SUGGESTION_COUNT = 3;

const MentionSuggestions = ({text, cursorIndex, candidates, onSelect}) => {
  const query = getMentionQuery(text, cursorIndex);
  if (query === null || query.endsWith(' ')) {
    return null;
  }
  return candidates
    .filter(({name}) => query === '' || matchesQuery(name, query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({id, name}) => (
      <Touchable
        key={id}
        feedback="highlight"
        aria-label={`Mention ${name}`}
        onPress={() => onSelect(name)}
        className="min-h-11 flex-row items-center gap-3 px-4">
        <PartyAvatar userId={id} size={28} />
        <Typography weight="medium" numberOfLines={1} className="flex-1">
          {name}
        </Typography>
      </Touchable>
    ));
};

export default MentionSuggestions;
