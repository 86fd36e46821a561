import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import DialerDisplay from './DialerDisplay';

jest.useFakeTimers();

test.each([
  {height: 844, text: '202', expectedCount: 1},
  {height: 640, text: '', expectedCount: 1},
  {height: 640, text: '202', expectedCount: 0},
])(
  'during a call at height $height with digits "$text", shows $expectedCount caller IDs',
  ({height, text, expectedCount}) => {
    Dimensions.set({
      window: {...Dimensions.get('window'), height, fontScale: 1},
    });
    const context = createCallTestContext();
    context.session.setState(({user}) => ({
      user: {
        ...user,
        capabilities: {outsideCalls: true},
        companyNumbers: [{e164: '+12125550100', label: 'Main line'}],
      },
    }));
    context.receiveCall({state: 'active'});

    renderWithContext(<DialerDisplay showsCallerId text={text} />, context);

    expect(screen.queryAllByRole('button', {name: /^Call from/})).toHaveLength(
      expectedCount,
    );
  },
);
