import {useState} from 'react';
import {useDoNotDisturb} from '../../hooks/call/useDoNotDisturb';
import {useIsOffline} from '../../hooks/useRuntime';
import {
  DO_NOT_DISTURB_DURATIONS,
  formatDoNotDisturbEnd,
} from '../../utils/call/doNotDisturb';
import ActionSheet from '../ActionSheet';
import SwitchRow from '../SwitchRow';

const DoNotDisturbRow = () => {
  const {isEnabled, until, saveDoNotDisturb} = useDoNotDisturb();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const createAction = ({label, getEnd}) => ({
    label,
    description: getEnd && formatDoNotDisturbEnd(getEnd(new Date())),
    onPress: () =>
      saveDoNotDisturb({
        isEnabled: true,
        until: getEnd?.(new Date()).toISOString(),
      }),
  });

  return (
    <>
      <SwitchRow
        icon="moon-outline"
        label="Do not disturb"
        description={isEnabled ? formatDoNotDisturbEnd(until) : undefined}
        value={isEnabled}
        disabled={isOffline}
        onValueChange={isOn =>
          isOn ? setIsSheetVisible(true) : saveDoNotDisturb({isEnabled: false})
        }
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title="Send calls straight to voicemail"
        actions={DO_NOT_DISTURB_DURATIONS.map(createAction)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default DoNotDisturbRow;
