import {useNavigation} from '@react-navigation/native';
import {useContactMatches} from '../../hooks/call/useContactMatches';
import {joinDetails} from '../../utils/joinDetails';
import Button from '../Button';
import Typography from '../Typography';

const MIN_MATCH_LENGTH = 3;

const HintButton = buttonProps => (
  <Button
    variant="link"
    textVariant="secondary"
    maxFontSizeMultiplier={1.3}
    {...buttonProps}
  />
);

/** The line under the dialed number: whose it is, or what can be done with it. */
const DialerHint = ({input, dialed, error, onPaste, onSelectMatch}) => {
  const navigation = useNavigation();
  const query = dialed.kind === 'external' ? dialed.number : input;
  const [match] = useContactMatches(
    input.length >= MIN_MATCH_LENGTH ? query : '',
    1,
  );

  if (error || dialed.kind === 'emergency') {
    return (
      <Typography
        role="alert"
        variant="secondary"
        color="danger"
        maxFontSizeMultiplier={1.3}
        className="text-center">
        {error ?? 'Emergency number. Opens your phone’s own dialer.'}
      </Typography>
    );
  }
  if (input === '') {
    return <HintButton label="Paste" onPress={onPaste} />;
  }
  if (match) {
    return (
      <HintButton
        label={joinDetails(match.name, match.label)}
        onPress={() => onSelectMatch(match)}
      />
    );
  }
  return (
    dialed.kind === 'external' && (
      <HintButton
        label="Add to contacts"
        onPress={() =>
          navigation.navigate('ContactEditor', {e164: dialed.number})
        }
      />
    )
  );
};

export default DialerHint;
