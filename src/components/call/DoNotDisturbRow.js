import {addHours} from 'date-fns/addHours';
import {addDays} from 'date-fns/addDays';
import {isToday} from 'date-fns/isToday';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';
import {useState} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore} from '../../hooks/useRuntime';
import {formatClockTime} from '../../utils/formatTime';
import ActionSheet from '../ActionSheet';
import SwitchRow from '../SwitchRow';

const MORNING_HOUR = 8;

const getNextMorning = now => {
  const morning = setHours(startOfDay(now), MORNING_HOUR);
  return morning > now ? morning : addDays(morning, 1);
};

const DURATIONS = [
  {label: 'For 1 hour', getEnd: now => addHours(now, 1)},
  {label: 'For 4 hours', getEnd: now => addHours(now, 4)},
  {label: 'Until morning', getEnd: getNextMorning},
  {label: 'Until I turn it off', getEnd: () => undefined},
];

const formatEnd = end =>
  end && `Until ${formatClockTime(end)}${isToday(end) ? '' : ' tomorrow'}`;

const DoNotDisturbRow = () => {
  const {isEnabled, until} = useStore(
    'reachability',
    state => state.settings.doNotDisturb,
  );
  const updateSettings = useStore(
    'reachability',
    state => state.updateSettings,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {runAction: saveDoNotDisturb} = useAsyncAction(doNotDisturb =>
    updateSettings({doNotDisturb}),
  );

  return (
    <>
      <SwitchRow
        icon="moon-outline"
        label="Do not disturb"
        description={
          isEnabled ? (formatEnd(until) ?? 'Until you turn it off') : undefined
        }
        value={isEnabled}
        onValueChange={isOn =>
          isOn ? setIsSheetVisible(true) : saveDoNotDisturb({isEnabled: false})
        }
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title="Send calls straight to voicemail"
        actions={DURATIONS.map(({label, getEnd}) => ({
          label,
          description: formatEnd(getEnd(new Date())),
          onPress: () =>
            saveDoNotDisturb({
              isEnabled: true,
              until: getEnd(new Date())?.toISOString(),
            }),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default DoNotDisturbRow;
