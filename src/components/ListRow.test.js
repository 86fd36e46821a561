import {screen} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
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

test.each([
  [390, 1],
  [320, 0],
])('at font scale 2 and width %i, shows %i avatars', (width, expectedCount) => {
  Dimensions.set({window: {...Dimensions.get('window'), width, fontScale: 2}});

  renderWithContext(
    <ListRow leading={<View testID="avatar" />} title="(555) 987-0000" />,
  );

  expect(screen.queryAllByTestId('avatar')).toHaveLength(expectedCount);
});
