import clsx from 'clsx';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import Button from '../../components/Button';
import CallControls from '../../components/call/CallControls';
import CallStage from '../../components/call/CallStage';
import {MAX_CALL_TEXT_SCALE} from '../../components/call/callTextScale';
import CallTopBar from '../../components/call/CallTopBar';
import EndCallButton from '../../components/call/EndCallButton';
import OtherCallCard from '../../components/call/OtherCallCard';
import ParkIndicators from '../../components/call/ParkIndicators';
import RingingCallCard from '../../components/call/RingingCallCard';
import ToneKeypad from '../../components/call/ToneKeypad';
import ScreenContainer from '../../components/ScreenContainer';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import {useStore} from '../../hooks/useRuntime';
import {
  selectCurrentCall,
  selectOtherCalls,
  selectRingingCall,
} from '../../stores/call/callSelectors';

const OngoingCall = ({call}) => {
  const otherCalls = useStore('calls', useShallow(selectOtherCalls));
  const ringingCall = useStore('calls', selectRingingCall);
  const isCompact = useIsCompactHeight();
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);

  return (
    <>
      <CallTopBar call={call} />
      <ScrollView className="flex-1" contentContainerClassName="grow">
        <View className="grow items-center px-4 pb-3">
          {isKeypadVisible ? (
            <ToneKeypad call={call} />
          ) : (
            <CallStage
              call={call}
              hasOtherCall={Boolean(ringingCall) || otherCalls.length > 0}
            />
          )}
        </View>
      </ScrollView>
      {/* Toasts cover the top of the screen, so the other calls sit above the controls. */}
      {!isKeypadVisible && (
        <>
          <ScrollView className="max-h-[32%] grow-0">
            {ringingCall && <RingingCallCard call={ringingCall} />}
            {otherCalls.map(otherCall => (
              <OtherCallCard
                key={otherCall.id}
                call={otherCall}
                currentCall={call}
              />
            ))}
          </ScrollView>
          <ParkIndicators />
        </>
      )}
      <View className="px-4 pt-2">
        {!isKeypadVisible && (
          <CallControls
            call={call}
            onKeypadPress={() => setIsKeypadVisible(true)}
          />
        )}
        <View
          className={clsx(
            'flex-row items-center',
            isCompact ? 'py-3' : 'pb-2.5 pt-6',
          )}>
          <View className="flex-1" />
          <EndCallButton call={call} />
          <View className="flex-1">
            {isKeypadVisible && (
              <Button
                variant="link"
                label="Hide"
                aria-label="Hide keypad"
                maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}
                onPress={() => setIsKeypadVisible(false)}
              />
            )}
          </View>
        </View>
      </View>
    </>
  );
};

/** The call is gone while the screen animates out. */
const InCallScreen = () => {
  const call = useStore('calls', selectCurrentCall);

  return (
    <ScreenContainer isCallScreen>
      {call && <OngoingCall key={call.id} call={call} />}
    </ScreenContainer>
  );
};

export default InCallScreen;
