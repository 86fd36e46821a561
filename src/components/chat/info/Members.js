import {useNavigation} from '@react-navigation/native';
import {useSortedMembers} from '../../../hooks/chat/useSortedMembers';
import {useIsOffline} from '../../../hooks/useRuntime';
import {isActiveMember} from '../../../stores/chat/conversationSelectors';
import Card from '../../Card';
import SectionHeader from '../../SectionHeader';
import SettingRow from '../../SettingRow';
import MemberRow from './MemberRow';

const MAX_SHOWN_MEMBER_COUNT = 8;

/** The first members, with the way to the rest and to adding more. */
const Members = ({conversation}) => {
  const {id: conversationId, type, memberCount} = conversation;
  const navigation = useNavigation();
  const shownMembers = useSortedMembers(conversation).slice(
    0,
    MAX_SHOWN_MEMBER_COUNT,
  );
  const isOffline = useIsOffline();
  const isSms = type === 'sms_group';

  return (
    <>
      <SectionHeader
        title={`${isSms ? 'Teammates' : 'Members'} · ${memberCount}`}
      />
      <Card>
        {type !== 'direct' && isActiveMember(conversation) && (
          <SettingRow
            icon="person-add-outline"
            label={isSms ? 'Add teammates' : 'Add people'}
            disabled={isOffline}
            onPress={() => navigation.navigate('AddMembers', {conversationId})}
          />
        )}
        {shownMembers.map(({id}) => (
          <MemberRow key={id} conversation={conversation} userId={id} />
        ))}
        {memberCount > shownMembers.length && (
          <SettingRow
            icon="people-outline"
            label="Show all"
            onPress={() => navigation.navigate('Members', {conversationId})}
          />
        )}
      </Card>
    </>
  );
};

export default Members;
