import {act, fireEvent, screen} from '@testing-library/react-native';
import {CONVERSATION_ID} from '../../stores/chat/testing/createFakeChatServer';
import {
  createTestPhone,
  flushPromises,
} from '../../stores/chat/testing/createTestPhone';
import {createContactStores} from '../../stores/contact';
import {TEST_USER} from '../../testing/createTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import AddMembersScreen from './AddMembersScreen';
import EditChatScreen from './EditChatScreen';
import NewChannelScreen from './NewChannelScreen';
import NewGroupScreen from './NewGroupScreen';
import ThreadInfoScreen from './ThreadInfoScreen';

jest.useFakeTimers();
jest.mock('../../components/call/CallBar', () => () => null);
jest.mock('../../components/DiscardChangesModal', () => () => null);
jest.mock('../../components/contact/PeoplePicker', () => {
  const {default: Button} = jest.requireActual('../../components/Button');
  return ({onSelectionChange}) => (
    <Button
      label="Select Mei"
      onPress={() => onSelectionChange([{userId: 'mei'}])}
    />
  );
});
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
  useRoute: () => ({key: 'route-1'}),
}));

const renderOfflineScreen = async Screen => {
  const {context} = await createTestPhone({
    conversationFields: {type: 'group', participantIds: [TEST_USER.id, 'rosa']},
  });
  Object.assign(context.stores, createContactStores(context));
  context.stores.connection.setState({status: 'offline'});
  renderWithContext(
    <Screen route={{params: {conversationId: CONVERSATION_ID}}} />,
    context,
  );
  await act(flushPromises);
};

test.each([
  ['Create channel', NewChannelScreen],
  ['Save', EditChatScreen],
  ['Leave group', ThreadInfoScreen],
  [/^Remove .+ from group$/, ThreadInfoScreen],
])('disables %s while offline', async (name, Screen) => {
  await renderOfflineScreen(Screen);

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

test.each([
  ['Create group', NewGroupScreen],
  ['Add', AddMembersScreen],
])(
  'keeps %s disabled after a selection while offline',
  async (name, Screen) => {
    await renderOfflineScreen(Screen);

    fireEvent.press(screen.getByRole('button', {name: 'Select Mei'}));

    expect(screen.getByRole('button', {name})).toBeDisabled();
  },
);
