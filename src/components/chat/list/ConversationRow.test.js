import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createTestPhone} from '../../../stores/chat/testing/createTestPhone';
import {createContactStores} from '../../../stores/contact';
import {renderWithContext} from '../../../testing/renderWithContext';
import ConversationRow from './ConversationRow';

jest.useFakeTimers();
jest.mock(
  './SwipeActions',
  () =>
    ({children}) =>
      children(() => false),
);

test.each([
  [1, 1],
  [2, 2],
])(
  'at font scale %i, gives a chat title %i lines',
  async (fontScale, expectedCount) => {
    Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
    const {context, getConversation} = await createTestPhone({
      conversationFields: {type: 'group', title: 'Quarter close'},
    });
    Object.assign(context.stores, createContactStores(context));

    renderWithContext(
      <ConversationRow conversation={getConversation()} />,
      context,
    );

    expect(screen.getByText('Quarter close')).toHaveProp(
      'numberOfLines',
      expectedCount,
    );
  },
);
