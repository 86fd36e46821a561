import {screen} from '@testing-library/react-native';
import {renderWithContext} from '../testing/renderWithContext';
import HeaderButton from './HeaderButton';

test('limits the text scale of its label', () => {
  renderWithContext(<HeaderButton label="Share TXT" onPress={jest.fn()} />);

  expect(screen.getByText('Share TXT')).toHaveProp(
    'maxFontSizeMultiplier',
    1.2,
  );
});
