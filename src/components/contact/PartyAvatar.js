import {useParty} from '../../hooks/useParty';
import {useStore} from '../../hooks/useRuntime';
import {selectPresence} from '../../stores/contact/colleaguesStore';
import Avatar from '../Avatar';

/** The avatar of a colleague (userId) or a number (e164). An unknown number shows a person icon. */
const PartyAvatar = ({userId, e164, showsPresence = false, ...avatarProps}) => {
  const {name, avatarId, isKnown} = useParty({userId, e164});
  const presence = useStore('colleagues', state =>
    showsPresence && userId ? selectPresence(userId)(state) : undefined,
  );

  return (
    <Avatar
      id={avatarId}
      name={isKnown ? name : ''}
      presence={presence}
      {...avatarProps}
    />
  );
};

export default PartyAvatar;
