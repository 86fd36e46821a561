import {useEffect} from 'react';
import DeviceRow from '../../components/account/DeviceRow';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ListState from '../../components/ListState';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useStore} from '../../hooks/useRuntime';
import {getErrorMessage} from '../../utils/errorMessages';

const TITLE = 'Signed-in devices';

const DevicesScreen = () => {
  const {sessions, error, loadSessions} = useStore('devices', state => state);

  useEffect(() => {
    loadSessions();
  }, [loadSessions]);

  if (!sessions) {
    return (
      <ScreenContainer title={TITLE} isGrouped>
        <ListState
          isLoading
          error={error}
          errorTitle="Couldn’t load your devices"
          onRetry={loadSessions}
        />
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer title={TITLE} isGrouped isScrollable>
      {error && (
        <Banner
          icon="alert-circle-outline"
          title="This list may be out of date"
          message={getErrorMessage(error)}
          action={{label: 'Retry', onPress: loadSessions}}
          className="mb-3"
        />
      )}
      <Card>
        {sessions.map(session => (
          <DeviceRow key={session.id} session={session} />
        ))}
      </Card>
      <Typography
        variant="caption"
        color="text-secondary"
        className="mt-2 px-3.5">
        Lost a phone, or don’t recognize one? Sign it out here. Resetting your
        password signs out all of them.
      </Typography>
    </ScreenContainer>
  );
};

export default DevicesScreen;
