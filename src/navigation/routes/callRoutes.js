import {useStore} from '../../hooks/useRuntime';
import CallInviteScreen from '../../screens/call/CallInviteScreen';
import CallsScreen from '../../screens/call/CallsScreen';
import CallTransferScreen from '../../screens/call/CallTransferScreen';
import InCallScreen from '../../screens/call/InCallScreen';
import MobileScreen from '../../screens/call/MobileScreen';
import NewConferenceScreen from '../../screens/call/NewConferenceScreen';
import RingingScreen from '../../screens/call/RingingScreen';
import RingtoneScreen from '../../screens/call/RingtoneScreen';
import TranscriptScreen from '../../screens/call/TranscriptScreen';
import VoicemailScreen from '../../screens/call/VoicemailScreen';
import VoicemailSettingsScreen from '../../screens/call/VoicemailSettingsScreen';

const CALL_SCREEN_OPTIONS = {animation: 'fade', gestureEnabled: false};
// A screen above a call also animates the call's card. Another animation would stop its fade halfway.
const CALL_PICKER_OPTIONS = {animation: 'fade'};

const useMissedCount = () =>
  useStore('callHistory', state => state.missedCount);

export const callsTab = {
  name: 'Calls',
  icon: 'call',
  component: CallsScreen,
  useBadgeCount: useMissedCount,
};

export const callRoutes = [
  {name: 'Ringing', component: RingingScreen, options: CALL_SCREEN_OPTIONS},
  {name: 'InCall', component: InCallScreen, options: CALL_SCREEN_OPTIONS},
  {
    name: 'CallTransfer',
    component: CallTransferScreen,
    options: CALL_PICKER_OPTIONS,
  },
  {
    name: 'CallInvite',
    component: CallInviteScreen,
    options: CALL_PICKER_OPTIONS,
  },
  {name: 'NewConference', component: NewConferenceScreen},
  {name: 'Transcript', component: TranscriptScreen},
  {name: 'Voicemail', component: VoicemailScreen},
  {name: 'Ringtone', component: RingtoneScreen},
  {name: 'VoicemailSettings', component: VoicemailSettingsScreen},
  {name: 'Mobile', component: MobileScreen},
];
