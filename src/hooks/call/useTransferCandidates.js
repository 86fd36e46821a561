import {useShallow} from 'zustand/react/shallow';
import {selectOngoingCalls} from '../../stores/call/callSelectors';
import {useStore} from '../useRuntime';

const isCandidate = call =>
  call.state === 'held' &&
  call.purpose === 'conversation' &&
  call.participants.length === 2;

/** Returns the user's held calls to which the call with callId can be connected. */
export const useTransferCandidates = callId =>
  useStore('calls', useShallow(selectOngoingCalls)).filter(
    call => call.id !== callId && isCandidate(call),
  );
