import {View} from 'react-native';
import {getErrorMessage} from '../../utils/errorMessages';
import Button from '../Button';
import Spinner from '../Spinner';
import Typography from '../Typography';

/** Ends a list of usePagedList: a spinner while a page loads, or its failure with Retry. */
const PageFooter = ({
  list: {items, isLoading, isLoadingMore, error, retry},
}) => (
  <View className="items-center gap-1 px-6 py-4">
    {(isLoadingMore || (isLoading && items.length === 0)) && <Spinner />}
    {error && (
      <>
        <Typography
          role="alert"
          variant="secondary"
          color="text-secondary"
          className="text-center">
          {getErrorMessage(error)}
        </Typography>
        <Button variant="link" label="Retry" onPress={retry} />
      </>
    )}
  </View>
);

export default PageFooter;
