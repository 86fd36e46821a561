import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRegion} from '../../hooks/useRegion';
import {
  useIsOffline,
  useServices,
  useSession,
  useStores,
} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import {extractDialString} from '../../utils/call/dialString';
import {getErrorMessage} from '../../utils/errorMessages';
import {classifyNumber, formatPartialNumber} from '../../utils/phoneNumber';
import Banner from '../Banner';
import IconButton from '../IconButton';
import DialerDisplay from './DialerDisplay';
import DialerHint from './DialerHint';
import Keypad from './Keypad';
import RoundCallButton from './RoundCallButton';

const MAX_INPUT_LENGTH = 100;

const Dialer = () => {
  const navigation = useNavigation();
  const startCall = useStartCall();
  const region = useRegion();
  const isOffline = useIsOffline();
  const isCompact = useIsCompactHeight();
  const {clipboard} = useServices();
  const {callHistory, colleagues} = useStores();
  const canText = useSession(state => state.user?.capabilities.sms);
  const [input, setInput] = useState('');
  const [error, setError] = useState(null);
  const dialed = classifyNumber(input, region);

  const changeInput = getInput => {
    setError(null);
    setInput(previousInput =>
      getInput(previousInput).slice(0, MAX_INPUT_LENGTH),
    );
  };

  const pasting = useAsyncAction(async () => {
    const dialString = extractDialString(await clipboard.readText(), region);
    changeInput(() => dialString);
    if (dialString === '') {
      setError('There is no phone number to paste.');
    }
  });

  const calling = useAsyncAction(async () => {
    if (input === '') {
      const lastCall = callHistory
        .getState()
        .records.find(({direction}) => direction === 'out');
      changeInput(() => lastCall?.remoteNumber ?? '');
    } else if (dialed.kind === 'invalid') {
      setError(getErrorMessage({code: 'invalid_number'}));
    } else if (await startCall({number: input})) {
      changeInput(() => '');
    }
  });

  const handleSelectMatch = ({userId, e164}) => {
    const number =
      e164 ?? colleagues.getState().colleaguesById[userId].extensions[0];
    if (number === dialed.number) {
      navigation.navigate('ContactProfile', {userId, e164});
    } else {
      changeInput(() => number);
    }
  };

  return (
    <>
      <ScrollView className="flex-1" contentContainerClassName="grow px-4">
        {isOffline && (
          <Banner
            icon="cloud-offline-outline"
            title="No calls until you reconnect"
            className={isCompact ? 'mb-1.5' : 'mt-1'}
          />
        )}
        <View className="grow items-center justify-center">
          <DialerDisplay
            text={formatPartialNumber(input, region)}
            showsCallerId={!isOffline}
          />
          <View className="min-h-11 max-w-full justify-center">
            <DialerHint
              input={input}
              dialed={dialed}
              error={error}
              onPaste={pasting.runAction}
              onSelectMatch={handleSelectMatch}
            />
          </View>
        </View>
        <Keypad
          allowsAlternates
          onDigit={digit => changeInput(previousInput => previousInput + digit)}
        />
      </ScrollView>
      <View
        className={clsx(
          'w-full max-w-[318px] flex-row items-center self-center',
          isCompact ? 'py-2' : 'py-[18px]',
        )}>
        <View className="flex-1 items-center">
          {canText && dialed.kind === 'external' && (
            <IconButton
              variant="muted"
              icon="chatbox-outline"
              size={25}
              label="Text this number"
              onPress={() =>
                navigation.navigate('NewText', {numbers: [dialed.number]})
              }
            />
          )}
        </View>
        <RoundCallButton
          label="Call"
          size={isCompact ? 56 : 72}
          disabled={isOffline && dialed.kind !== 'emergency'}
          onPress={calling.runAction}
        />
        <View className="flex-1 items-center">
          {input !== '' && (
            <IconButton
              variant="muted"
              icon="backspace-outline"
              size={27}
              label="Delete digit"
              onPress={() =>
                changeInput(previousInput => previousInput.slice(0, -1))
              }
              onLongPress={() => changeInput(() => '')}
            />
          )}
        </View>
      </View>
    </>
  );
};

export default Dialer;
