import {fireEvent, screen} from '@testing-library/react-native';
import {renderWithContext} from '../../testing/renderWithContext';
import PhoneField from './PhoneField';

test.each([
  ['2025550143', '(202) 555-0143'],
  ['\u202a+44 20\u00a07946 0018\u202c', '+44 20 7946 0018'],
  ['２０２－５５５－０１４３', '(202) 555-0143'],
  ['tel:+1-202-555-0143', '+1 202 555 0143'],
  ['202.555.0143 ext. 204', '(202) 555-0143,204'],
  ['(202) 555-0143,,204#', '(202) 555-0143,,204#'],
  ['(202) 555-', '202555'],
])('formats the input %j as %s', (input, expected) => {
  const onChangeText = jest.fn();
  renderWithContext(
    <PhoneField label="Phone" value="" onChangeText={onChangeText} />,
  );

  fireEvent.changeText(screen.getByLabelText('Phone'), input);

  expect(onChangeText).toHaveBeenCalledWith(expected);
});
