import {screen, userEvent} from '@testing-library/react-native';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import Dialer from './Dialer';

jest.useFakeTimers();

const pressButton = name => userEvent.press(screen.getByRole('button', {name}));

const renderDialer = ({clipboardText} = {}) => {
  const context = createCallTestContext();
  context.services.clipboard.readText.mockResolvedValue(clipboardText);
  renderWithContext(<Dialer />, context);
  return context;
};

test('dials a pasted number with its post-dial digits', async () => {
  const {api} = renderDialer({clipboardText: '\u202a(202) 555-0143,,204#\n'});

  await pressButton('Paste');
  await pressButton('Call');

  expect(api.calls.startCall.mock.lastCall[0].targets).toEqual([
    {number: '+12025550143,,204#'},
  ]);
});

test('says so when the clipboard holds no number', async () => {
  renderDialer({clipboardText: 'see you at noon'});

  await pressButton('Paste');

  expect(
    screen.getByText('There is no phone number to paste.'),
  ).toBeOnTheScreen();
});

test('refuses a number without its area code', async () => {
  renderDialer();
  for (const digit of '5550143') {
    await pressButton(digit);
  }

  await pressButton('Call');

  expect(
    screen.getByText('Enter a full number with its area code.'),
  ).toBeOnTheScreen();
});

test('recalls the last dialed number when Call is pressed with no digits', async () => {
  const {stores} = renderDialer();
  stores.callHistory.setState({
    records: [{direction: 'out', remoteNumber: '202'}],
  });

  await pressButton('Call');

  expect(screen.getByText('202')).toBeOnTheScreen();
});
