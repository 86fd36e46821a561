import {useOpenDirectChat} from '../../hooks/useOpenDirectChat';
import {useWriteEmail} from '../../hooks/contact/useWriteEmail';
import {useIsOffline, useSession, useStore} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import {selectPresence} from '../../stores/contact/colleaguesStore';
import {getPresenceLabel} from '../../utils/contact/directory';
import {joinDetails} from '../../utils/joinDetails';
import Avatar from '../Avatar';
import DetailRow from './DetailRow';
import ProfileHeading from './ProfileHeading';
import ProfileLayout from './ProfileLayout';

const ColleagueProfile = ({
  colleague: {id: userId, name, email, departmentName, extensions, isActive},
}) => {
  const writeEmail = useWriteEmail();
  const startCall = useStartCall();
  const openDirectChat = useOpenDirectChat();
  const presence = useStore('colleagues', selectPresence(userId));
  const isReachable = useSession(
    state => isActive && state.user?.id !== userId,
  );
  const isOffline = useIsOffline();
  const canCall = isReachable && !isOffline;

  const heading = (
    <ProfileHeading
      avatar={<Avatar id={userId} name={name} size={80} />}
      name={name}
      description={joinDetails(
        departmentName,
        isActive ? getPresenceLabel(presence) : 'No longer has an account',
      )}
      actions={[
        {
          icon: 'call',
          label: 'Call',
          disabled: !canCall,
          onPress: () => startCall({userId}),
        },
        {
          icon: 'chatbox',
          label: 'Message',
          disabled: !isReachable,
          onPress: () => openDirectChat(userId),
        },
        {
          icon: 'videocam',
          label: 'Video',
          disabled: !canCall,
          onPress: () => startCall({userId}, {video: true}),
        },
        {icon: 'mail', label: 'Email', onPress: () => writeEmail(email)},
      ]}
    />
  );
  const details = [
    ...extensions.map(number => (
      <DetailRow
        key={number}
        icon="call-outline"
        value={number}
        caption="Extension"
        onPress={isReachable ? () => startCall({number}) : undefined}
      />
    )),
    <DetailRow
      key={email}
      icon="mail-outline"
      value={email}
      caption="Email"
      onPress={() => writeEmail(email)}
    />,
  ];

  return <ProfileLayout party={{userId}} heading={heading} details={details} />;
};

export default ColleagueProfile;
