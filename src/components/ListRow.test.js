import {screen} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
import {renderWithContext} from '../testing/renderWithContext';
import ListRow from './ListRow';

test('at font scale 1, gives a title one line', () => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}});

  renderWithContext(<ListRow title="Dana Reed" />);

  expect(screen.getByText('Dana Reed')).toHaveProp('numberOfLines', 1);
});

test('at font scale 2, sets no line limit on a title', () => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 2}});

  renderWithContext(<ListRow title="Dana Reed" />);

  expect(screen.getByText('Dana Reed')).not.toHaveProp('numberOfLines');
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
