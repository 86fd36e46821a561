import clsx from 'clsx';
import {View} from 'react-native';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import {useStore} from '../../hooks/useRuntime';
import {selectHasCall} from '../../stores/call/callSelectors';
import CallerIdPicker from './CallerIdPicker';
import DialedDigits from './DialedDigits';

/** The caller ID and the dialed digits. Under the call bar of a short screen, they share one row. */
const DialerDisplay = ({text, showsCallerId}) => {
  const isCompact = useIsCompactHeight();
  const hasCallBar = useStore('calls', selectHasCall);
  const digits = <DialedDigits accessibilityLiveRegion="polite" text={text} />;

  if (isCompact && hasCallBar) {
    return (
      <View className="min-h-11 max-w-full justify-center">
        {showsCallerId && text === '' ? <CallerIdPicker /> : digits}
      </View>
    );
  }
  return (
    <>
      {showsCallerId && <CallerIdPicker />}
      <View
        className={clsx(
          'justify-end self-stretch',
          isCompact ? 'h-9' : 'h-[52px]',
        )}>
        {digits}
      </View>
    </>
  );
};

export default DialerDisplay;
