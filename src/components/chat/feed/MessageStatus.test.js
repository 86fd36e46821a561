import {screen} from '@testing-library/react-native';
import {CONVERSATION_ID} from '../../../stores/chat/testing/createFakeChatServer';
import {createTestPhone} from '../../../stores/chat/testing/createTestPhone';
import {createContactStores} from '../../../stores/contact';
import {renderWithContext} from '../../../testing/renderWithContext';
import MessageStatus from './MessageStatus';

jest.useFakeTimers();

const DANA = '+12025550143';
const LUIS = '+12025550144';
const MESSAGE = {
  conversationId: CONVERSATION_ID,
  status: 'sent',
  deliveries: [
    {e164: DANA, status: 'unconfirmed'},
    {e164: LUIS, status: 'delivered'},
  ],
};

const renderStatus = async optedOutNumbers => {
  const {context} = await createTestPhone({
    conversationFields: {optedOutNumbers},
  });
  Object.assign(context.stores, createContactStores(context));
  renderWithContext(
    <MessageStatus isOwn row={{messages: [MESSAGE]}} />,
    context,
  );
};

test('offers no Resend to a number that replied STOP', async () => {
  await renderStatus([DANA]);

  expect(screen.queryByRole('button', {name: 'Resend'})).toBeNull();
});

test('offers Resend when only a number that has the text replied STOP', async () => {
  await renderStatus([LUIS]);

  expect(screen.getByRole('button', {name: 'Resend'})).toBeOnTheScreen();
});
