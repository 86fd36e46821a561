import {useState} from 'react';
import {View} from 'react-native';
import {useStores} from '../../hooks/useRuntime';
import DialedDigits from './DialedDigits';
import Keypad from './Keypad';

/** The in-call keypad, whose keys are sent as DTMF. */
const ToneKeypad = ({callId}) => {
  const {sendDigits} = useStores().calls.getState();
  const [digits, setDigits] = useState('');

  const handleDigit = digit => {
    setDigits(previousDigits => previousDigits + digit);
    sendDigits(callId, digit);
  };

  return (
    <View className="grow justify-end self-stretch">
      <View className="min-h-12 grow items-center justify-center">
        <DialedDigits text={digits} />
      </View>
      <Keypad onDigit={handleDigit} />
    </View>
  );
};

export default ToneKeypad;
