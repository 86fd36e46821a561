import {useIsFocused, useNavigation} from '@react-navigation/native';
import EmptyState from '../EmptyState';
import ScreenContainer from '../ScreenContainer';

/** Replaces the screen of something that was deleted or revoked while it was open. */
const UnavailableScreen = ({
  title = 'Contact unavailable',
  message = 'It was deleted, or is no longer shared with you.',
}) => {
  const navigation = useNavigation();
  // A screen that is closing because the user deleted its subject needs no explanation.
  const isFocused = useIsFocused();
  return (
    <ScreenContainer>
      {isFocused && (
        <EmptyState
          icon="person-remove-outline"
          title={title}
          message={message}
          action={{label: 'Go back', onPress: () => navigation.goBack()}}
        />
      )}
    </ScreenContainer>
  );
};

export default UnavailableScreen;
