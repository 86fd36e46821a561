import {useStore} from '../../hooks/useRuntime';
import Banner from '../Banner';

/** Says that a list lacks the colleagues, when their first load has failed. */
const ColleagueLoadBanner = () => {
  const {isLoaded, error, synchronize} = useStore('colleagues', state => state);

  return (
    !isLoaded &&
    Boolean(error) && (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title="Couldn’t load colleagues"
        action={{label: 'Retry', onPress: synchronize}}
        className="mx-4 my-1"
      />
    )
  );
};

export default ColleagueLoadBanner;
