import {useRef, useState} from 'react';
import {useServices, useStores} from '../../../hooks/useRuntime';
import {selectHasCall} from '../../../stores/call/callSelectors';
import {showErrorToast, showToast} from '../../../utils/showToast';
import IconButton from '../../IconButton';
import PermissionModal from '../../PermissionModal';

// A finger may drift this far from the button without ending the recording.
const PRESS_RETENTION_OFFSET = 160;

const showHoldHint = () => showToast('Hold the button to record, then let go.');

/** Records while it is held. A screen reader starts and stops it by an action. */
const RecordButton = ({conversationId, isRecording}) => {
  const {recording, calls} = useStores();
  const {permissions, haptics} = useServices();
  const [isRefused, setIsRefused] = useState(false);
  const isHeldRef = useRef(false);

  const startRecording = async () => {
    if (selectHasCall(calls.getState())) {
      showToast('You can record after your call.');
      return;
    }
    isHeldRef.current = true;
    const isGranted = await permissions.requestPermission('microphone');
    setIsRefused(!isGranted);
    if (!isGranted) {
      return;
    }
    // A tap, or the system's permission dialog, has already released the button.
    if (isHeldRef.current) {
      haptics.triggerFeedback('impact');
      await recording.getState().startRecording(conversationId);
    } else {
      showHoldHint();
    }
  };

  const finishRecording = async () => {
    isHeldRef.current = false;
    const wasTooShort = await recording.getState().finishRecording();
    if (wasTooShort) {
      showHoldHint();
    }
  };

  const handlePressIn = () => startRecording().catch(showErrorToast);
  const handlePressOut = () => finishRecording().catch(showErrorToast);

  return (
    <>
      <IconButton
        variant={isRecording ? 'primary' : 'tonal'}
        icon={isRecording ? 'mic' : 'mic-outline'}
        label="Hold to record a voice message"
        className={isRecording && '!opacity-100'}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        customActions={[
          isRecording
            ? {label: 'Stop recording', onPress: handlePressOut}
            : {label: 'Start recording', onPress: handlePressIn},
        ]}
        onPressIn={handlePressIn}
        onPressOut={handlePressOut}
      />
      {isRefused && (
        <PermissionModal
          isVisible
          title="Allow the microphone"
          message="Ringwell needs the microphone to record voice messages."
          onClose={() => setIsRefused(false)}
        />
      )}
    </>
  );
};

export default RecordButton;
