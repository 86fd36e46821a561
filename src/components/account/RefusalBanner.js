import {getErrorMessage} from '../../utils/errorMessages';
import Banner from '../Banner';

const DETAILS_BY_CODE = {
  plan_lapsed: 'Ask your administrator to renew it, then sign in again.',
  invalid_code:
    'A code works once, for 10 minutes. Get a new one and try again.',
};

/** Says why the server refused a sign-in or ended the session. error may be null. */
const RefusalBanner = ({error}) =>
  error && (
    <Banner
      icon="alert-circle-outline"
      tone={error.code === 'unauthorized' ? 'warning' : 'danger'}
      title={getErrorMessage(error)}
      message={DETAILS_BY_CODE[error.code]}
      className="mb-1"
    />
  );

export default RefusalBanner;
