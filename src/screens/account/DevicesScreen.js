import {useEffect} from 'react';
import DeviceRow from '../../components/account/DeviceRow';
import Banner from '../../components/Banner';
import SettingsNote from '../../components/call/SettingsNote';
import Card from '../../components/Card';
import ListState from '../../components/ListState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {getErrorMessage} from '../../utils/errorMessages';

const TITLE = 'Signed-in devices';

const DevicesScreen = () => {
  const {sessions, error, loadSessions} = useStore('devices', state => state);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) {
      loadSessions();
    }
  }, [isOffline, loadSessions]);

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
      <OfflineBanner
        message="You can sign out a device once you reconnect."
        className="mb-3"
      />
      {error && !isOffline && (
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
      <SettingsNote>
        Lost a phone, or don’t recognize one? Sign it out here. Resetting your
        password signs them all out.
      </SettingsNote>
    </ScreenContainer>
  );
};

export default DevicesScreen;
