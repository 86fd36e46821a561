import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import ParticipantList from './ParticipantList';

jest.useFakeTimers();

test('at font scale 2, gives a participant’s name two lines', () => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 2}});
  const context = createCallTestContext();
  context.receiveCall({
    state: 'active',
    isConference: true,
    participants: [
      {id: 'call-1', party: {e164: '+15551230000'}, isOrganizer: true},
    ],
  });

  renderWithContext(
    <ParticipantList call={context.getCalls().callsById['call-1']} />,
    context,
  );

  expect(screen.getByText('(555) 123-0000')).toHaveProp('numberOfLines', 2);
});
