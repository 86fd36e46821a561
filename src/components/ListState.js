import {View} from 'react-native';
import {useIsOffline} from '../hooks/useRuntime';
import {getErrorMessage} from '../utils/errorMessages';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

/**
 * Stands in for a list with no rows: the failure with Retry, a spinner until the first
 * load, or the empty state in children.
 */
const ListState = ({
  isLoading,
  error,
  errorTitle = 'Couldn’t load this',
  onRetry,
  children,
}) => {
  const isOffline = useIsOffline();
  const failure = error ?? (isLoading && isOffline && {code: 'network_error'});

  if (failure) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={errorTitle}
        message={getErrorMessage(failure)}
        action={{label: 'Retry', onPress: onRetry}}
      />
    );
  }
  if (isLoading) {
    return (
      <View className="flex-1 items-center justify-center py-8">
        <Spinner size="large" />
      </View>
    );
  }
  return children;
};

export default ListState;
