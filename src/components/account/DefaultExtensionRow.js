import {useState} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSession} from '../../hooks/useRuntime';
import ActionSheet from '../ActionSheet';
import SettingRow from '../SettingRow';

const DefaultExtensionRow = () => {
  const {extensions, defaultExtensionId} = useSession(state => state.user);
  const updateUser = useSession(state => state.updateUser);
  const [isChoosing, setIsChoosing] = useState(false);
  const {runAction: saveChanges} = useAsyncAction(updateUser, {
    failureText: 'Couldn’t change your default extension.',
  });

  return (
    <>
      <SettingRow
        icon="git-branch-outline"
        label="Default extension"
        value={extensions.find(({id}) => id === defaultExtensionId)?.number}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        isVisible={isChoosing}
        title="Your calls go out from this extension"
        actions={extensions.map(({id, number, departmentName}) => ({
          label: `Ext. ${number}`,
          description: departmentName,
          isSelected: id === defaultExtensionId,
          onPress: () => saveChanges({defaultExtensionId: id}),
        }))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};

export default DefaultExtensionRow;
