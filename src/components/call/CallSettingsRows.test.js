import {screen} from '@testing-library/react-native';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import CallSettingsRows from './CallSettingsRows';

jest.useFakeTimers();

test.each(['Show calls in system recents', 'Do not disturb'])(
  'disables "%s" while offline',
  name => {
    const context = createCallTestContext();
    context.stores.connection.setState({status: 'offline'});

    renderWithContext(<CallSettingsRows />, context);

    expect(screen.getByRole('switch', {name})).toBeDisabled();
  },
);
