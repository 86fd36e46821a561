import {CommonActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useScheme} from '../../hooks/useColors';
import {useServices, useStore, useStores} from '../../hooks/useRuntime';
import {
  applyInCallRoute,
  applyRingingRoute,
  LOCK_SCREEN_ROUTES,
} from '../../navigation/callRouteStack';
import {navigationRef} from '../../navigation/navigationRef';
import {
  selectCurrentCall,
  selectRingingCall,
} from '../../stores/call/callSelectors';
import ThemeScope from '../../theme/ThemeScope';
import {getEndNotice} from '../../utils/call/callText';
import {hideToast, showErrorToast, showToast} from '../../utils/showToast';
import PermissionModal from '../PermissionModal';

const PERMISSION_EXPLANATIONS = {
  microphone_refused: {
    title: 'Allow the microphone',
    message:
      'Calls need the microphone so that the other person can hear you. Turn it on for Ringwell in Settings.',
  },
  camera_refused: {
    title: 'Allow the camera',
    message:
      'The call continues without your video. To be seen, turn the camera on for Ringwell in Settings.',
  },
};

const changeRoutes = (applyRoute, callId) => {
  const state = navigationRef.getRootState();
  const routes = applyRoute(state.routes, Boolean(callId));
  if (callId) {
    Keyboard.dismiss();
  }
  if (callId || routes.length !== state.routes.length) {
    navigationRef.dispatch(
      CommonActions.reset({...state, routes, index: routes.length - 1}),
    );
  }
};

const showCallNotices = (state, previousState) => {
  const ringingCall = selectRingingCall(state);
  // An earlier notice would cover the dialed extension, and may be untrue of a returning call.
  if (ringingCall && !previousState.callsById[ringingCall.id]) {
    hideToast();
  }
  if (state.lastParkedSlot !== previousState.lastParkedSlot) {
    showToast(`Parked in slot ${state.lastParkedSlot.slot}`, {tone: 'success'});
  }
  if (state.lastEndedCall !== previousState.lastEndedCall) {
    const notice = getEndNotice(state.lastEndedCall);
    if (notice) {
      showToast(notice.message, {tone: notice.tone});
    }
  }
};

/** Opens and closes the call screens, and tells the user what happened to a call. */
const CallEventSubscriber = () => {
  const {calls} = useStores();
  const {lockScreen} = useServices();
  const ringingCallId = useStore(
    'calls',
    state => selectRingingCall(state)?.id,
  );
  const currentCallId = useStore(
    'calls',
    state => selectCurrentCall(state)?.id,
  );
  const hasCurrentCall = Boolean(currentCallId);
  const systemScheme = useScheme();
  const [permissionPrompt, setPermissionPrompt] = useState(null);

  useEffect(
    () => changeRoutes(applyInCallRoute, currentCallId),
    [currentCallId],
  );
  // A waiting call that the user left takes the screen again when the other calls have ended.
  useEffect(
    () => changeRoutes(applyRingingRoute, ringingCallId),
    [ringingCallId, hasCurrentCall],
  );
  useEffect(() => calls.subscribe(showCallNotices), [calls]);

  useEffect(
    () =>
      navigationRef.addListener('state', () =>
        lockScreen.setShownWhenLocked(
          LOCK_SCREEN_ROUTES.includes(navigationRef.getCurrentRoute()?.name),
        ),
      ),
    [lockScreen],
  );

  useEffect(
    () =>
      calls.subscribe(({lastError}, previousState) => {
        if (lastError === previousState.lastError) {
          return;
        }
        const explanation = PERMISSION_EXPLANATIONS[lastError.code];
        if (explanation) {
          setPermissionPrompt({...explanation, isVisible: true});
        } else {
          showErrorToast(lastError);
        }
      }),
    [calls],
  );

  return (
    permissionPrompt && (
      <ThemeScope
        scheme={hasCurrentCall || ringingCallId ? 'dark' : systemScheme}
        className="absolute">
        <PermissionModal
          {...permissionPrompt}
          onClose={() =>
            setPermissionPrompt({...permissionPrompt, isVisible: false})
          }
        />
      </ThemeScope>
    )
  );
};

export default CallEventSubscriber;
