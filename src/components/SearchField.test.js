import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {renderWithContext} from '../testing/renderWithContext';
import SearchField from './SearchField';

const PLACEHOLDER = 'Name, number or extension';

test.each([
  [1, PLACEHOLDER],
  [2, 'Search'],
])('at 320 pt and font scale %i, shows "%s"', (fontScale, expectedText) => {
  Dimensions.set({
    window: {...Dimensions.get('window'), width: 320, fontScale},
  });

  renderWithContext(<SearchField placeholder={PLACEHOLDER} value="" />);

  expect(screen.getByLabelText(PLACEHOLDER)).toHaveProp(
    'placeholder',
    expectedText,
  );
});
