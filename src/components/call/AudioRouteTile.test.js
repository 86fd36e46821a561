import {screen, userEvent} from '@testing-library/react-native';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import AudioRouteTile from './AudioRouteTile';

jest.useFakeTimers();

const EARPIECE = {id: 'Phone', type: 'earpiece'};
const SPEAKER = {id: 'Speaker', type: 'speaker'};
const EARBUDS = {id: 'Earbuds', type: 'bluetooth'};

const pressSpeakerTile = async routes => {
  const context = createCallTestContext();
  context.services.audioRouting.listRoutes = async () => routes;
  context.receiveCall({state: 'active'});
  renderWithContext(<AudioRouteTile />, context);
  await userEvent.press(screen.getByRole('switch', {name: 'Speaker'}));
  return context.services.audioRouting;
};

test('switches to the speaker when no accessory is connected', async () => {
  const audioRouting = await pressSpeakerTile([EARPIECE, SPEAKER]);

  expect(audioRouting.selectRoute).toHaveBeenCalledWith('call-1', SPEAKER);
});

test('lists the routes when a Bluetooth device is connected', async () => {
  await pressSpeakerTile([EARPIECE, SPEAKER, EARBUDS]);

  expect(screen.getByText('Bluetooth')).toBeOnTheScreen();
});
