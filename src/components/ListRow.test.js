import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {renderWithContext} from '../testing/renderWithContext';
import ListRow from './ListRow';

test.each([
  [1, 1],
  [2, 2],
])('at font scale %i, gives a title %i lines', (fontScale, expectedCount) => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});

  renderWithContext(<ListRow title="Dana Reed" />);

  expect(screen.getByText('Dana Reed')).toHaveProp(
    'numberOfLines',
    expectedCount,
  );
});
