import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {renderWithContext} from '../../testing/renderWithContext';
import CallHeading from './CallHeading';

test.each([
  {fontScale: 1, expectedText: 'Harbor Dental · (555) 123-0000'},
  {fontScale: 2, expectedText: 'Harbor Dental\n(555) 123-0000'},
])(
  'keeps the number on one line at 320 pt and font scale $fontScale',
  ({fontScale, expectedText}) => {
    Dimensions.set({window: {width: 320, height: 640, scale: 2, fontScale}});

    renderWithContext(
      <CallHeading
        title="Dana Reed"
        subtitle="Harbor Dental · (555) 123-0000"
      />,
    );

    expect(
      screen.getByText(expectedText, {normalizer: text => text}),
    ).toBeOnTheScreen();
  },
);
