import {screen, userEvent} from '@testing-library/react-native';
import {
  createCallTestContext,
  DANA,
  MEI,
} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import EndCallButton from './EndCallButton';

jest.useFakeTimers();

const LUIS = {e164: '+14155550134'};

const endConferenceAsOrganizer = async parties => {
  const context = createCallTestContext();
  context.receiveCall({
    state: 'active',
    isConference: true,
    participants: [
      {id: 'call-1', isOrganizer: true},
      ...parties.map((party, index) => ({id: `other-${index}`, party})),
    ],
  });
  renderWithContext(
    <EndCallButton call={context.getCalls().callsById['call-1']} />,
    context,
  );
  await userEvent.press(screen.getByRole('button', {name: 'End call'}));
  return context;
};

test('offers to leave when a colleague can take over', async () => {
  await endConferenceAsOrganizer([DANA, MEI]);

  expect(screen.getByText('Leave conference')).toBeOnTheScreen();
});

test('hangs up at once when only customers would remain', async () => {
  const {api} = await endConferenceAsOrganizer([DANA, LUIS]);

  expect(api.calls.endCall).toHaveBeenCalledWith('call-1');
});
