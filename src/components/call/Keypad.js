import clsx from 'clsx';
import chunk from 'lodash/chunk';
import {View} from 'react-native';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import {useServices} from '../../hooks/useRuntime';
import Touchable from '../Touchable';
import Typography from '../Typography';

const KEYS = [
  {digit: '1'},
  {digit: '2', letters: 'ABC'},
  {digit: '3', letters: 'DEF'},
  {digit: '4', letters: 'GHI'},
  {digit: '5', letters: 'JKL'},
  {digit: '6', letters: 'MNO'},
  {digit: '7', letters: 'PQRS'},
  {digit: '8', letters: 'TUV'},
  {digit: '9', letters: 'WXYZ'},
  {digit: '*', label: 'Star', alternate: ','},
  {digit: '0', letters: '+', alternate: '+'},
  {digit: '#', label: 'Pound'},
];

const REGULAR_LAYOUT = {
  keypad: 'max-h-[302px] gap-2.5',
  row: 'gap-2.5',
  key: 'min-h-[50px] rounded-tile',
  digitVariant: 'display',
};

const COMPACT_LAYOUT = {
  keypad: 'max-h-[242px] gap-1.5',
  row: 'gap-1.5',
  key: 'min-h-11 rounded-card',
  digitVariant: 'title',
};

/**
 * The twelve keys, which take free height before their siblings do.
 * With allowsAlternates, holding 0 enters + and holding * a pause.
 */
const Keypad = ({allowsAlternates = false, onDigit}) => {
  const {haptics} = useServices();
  const layout = useIsCompactHeight() ? COMPACT_LAYOUT : REGULAR_LAYOUT;

  const handlePress = digit => {
    haptics.triggerFeedback('keypad');
    onDigit(digit);
  };

  const renderKey = ({digit, letters = ' ', label = digit, alternate}) => (
    <Touchable
      key={digit}
      aria-label={label}
      onPress={() => handlePress(digit)}
      onLongPress={
        allowsAlternates && alternate ? () => onDigit(alternate) : undefined
      }
      className={clsx(
        'flex-1 items-center justify-center bg-control-background',
        layout.key,
      )}>
      <Typography
        variant={layout.digitVariant}
        weight="medium"
        maxFontSizeMultiplier={1.1}>
        {digit}
      </Typography>
      <Typography
        variant="micro"
        weight="semibold"
        color="text-secondary"
        maxFontSizeMultiplier={1.1}
        className="tracking-widest">
        {alternate && !allowsAlternates ? ' ' : letters}
      </Typography>
    </Touchable>
  );

  return (
    <View
      className={clsx(
        'w-full max-w-[318px] grow-[100] self-center',
        layout.keypad,
      )}>
      {chunk(KEYS, 3).map(row => (
        <View key={row[0].digit} className={clsx('grow flex-row', layout.row)}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
};

export default Keypad;
