import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {renderWithContext} from '../../testing/renderWithContext';
import CallTile from './CallTile';

test.each([
  {width: 320, fontScale: 2, expectedFontSize: 12},
  {width: 430, fontScale: 2, expectedFontSize: 17},
  {width: 430, fontScale: 1, expectedFontSize: 12},
])(
  'sets the label in $expectedFontSize pt at width $width and font scale $fontScale',
  ({width, fontScale, expectedFontSize}) => {
    Dimensions.set({window: {width, height: 800, scale: 2, fontScale}});

    renderWithContext(<CallTile label="Speaker" icon="volume-high" />);

    expect(screen.getByText('Speaker')).toHaveStyle({
      fontSize: expectedFontSize,
    });
  },
);
