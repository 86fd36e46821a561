import {useState} from 'react';
import {View} from 'react-native';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStores} from '../../hooks/useRuntime';
import {describeCall} from '../../utils/call/callParty';
import CallStatusLine from './CallStatusLine';
import DialedDigits from './DialedDigits';
import Keypad from './Keypad';

/** The in-call keypad, whose keys are sent as DTMF. */
const ToneKeypad = ({call}) => {
  const {sendDigits} = useStores().calls.getState();
  const {title} = describeCall(call, usePartyResolver());
  const [digits, setDigits] = useState('');

  const handleDigit = digit => {
    setDigits(previousDigits => previousDigits + digit);
    sendDigits(call.id, digit);
  };

  return (
    <View className="grow justify-end self-stretch">
      <CallStatusLine call={call} prefix={title} />
      <View className="min-h-12 grow items-center justify-center">
        <DialedDigits text={digits} />
      </View>
      <Keypad onDigit={handleDigit} />
    </View>
  );
};

export default ToneKeypad;
