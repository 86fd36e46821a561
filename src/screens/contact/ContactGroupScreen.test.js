import {fireEvent, screen} from '@testing-library/react-native';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {createContactStores} from '../../stores/contact';
import {renderWithContext} from '../../testing/renderWithContext';
import ContactGroupScreen from './ContactGroupScreen';

jest.useFakeTimers();
jest.mock('../../hooks/useCloseScreen', () => ({useCloseScreen: jest.fn()}));

const DANA = {
  id: 'contact-1',
  firstName: 'Dana',
  lastName: 'Reed',
  phones: [{label: 'Mobile', e164: '+15551230000'}],
  emails: [],
};

test('offers to call a member', async () => {
  const context = createCallTestContext();
  Object.assign(context.stores, createContactStores(context));
  context.stores.contacts.setState({
    contacts: [DANA],
    contactsById: {[DANA.id]: DANA},
  });
  context.stores.contactGroups.setState({
    groups: [{id: 'group-1', name: 'Dentists', contactIds: [DANA.id]}],
  });

  renderWithContext(
    <ContactGroupScreen route={{params: {groupId: 'group-1'}}} />,
    context,
  );

  expect(
    await screen.findByRole('button', {name: 'Call Dana Reed'}),
  ).toBeOnTheScreen();
});

test('opens the editor from an empty group', async () => {
  const context = createCallTestContext();
  Object.assign(context.stores, createContactStores(context));
  context.stores.contactGroups.setState({
    groups: [{id: 'group-1', name: 'Dentists', contactIds: []}],
  });
  const navigation = {navigate: jest.fn()};
  renderWithContext(
    <ContactGroupScreen
      navigation={navigation}
      route={{params: {groupId: 'group-1'}}}
    />,
    context,
  );

  fireEvent.press(await screen.findByRole('button', {name: 'Add contacts'}));

  expect(navigation.navigate).toHaveBeenCalledWith('ContactGroupEditor', {
    groupId: 'group-1',
  });
});
