import {listOtherUserIds} from '../../utils/chat/describeChat';
import {formatCount} from '../../utils/formatCount';
import {joinDetails} from '../../utils/joinDetails';
import {formatPhoneNumber} from '../../utils/phoneNumber';
import {useRegion} from '../useRegion';
import {useStore} from '../useRuntime';
import {useViewer} from './useViewer';

export const useConversationSubtitle = conversation => {
  const {type, memberCount, companyNumber} = conversation;
  const region = useRegion();
  const [otherUserId] = listOtherUserIds(conversation, useViewer().userId);
  const colleague = useStore(
    'colleagues',
    state => state.colleaguesById[otherUserId],
  );

  if (type === 'direct') {
    const extensions = colleague?.extensions.join(', ');
    return joinDetails(
      extensions && `Ext. ${extensions}`,
      colleague?.departmentName,
    );
  }
  if (type === 'sms_group') {
    return joinDetails(
      `SMS from ${formatPhoneNumber(companyNumber, region)}`,
      memberCount > 1 && formatCount(memberCount, 'teammate'),
    );
  }
  return formatCount(memberCount, 'member');
};
