import {useEffect} from 'react';
import DeviceRow from '../../components/account/DeviceRow';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import OfflineBanner from '../../components/OfflineBanner';
import SettingsNote from '../../components/SettingsNote';
import SettingsScreenContainer from '../../components/SettingsScreenContainer';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {getErrorMessage} from '../../utils/errorMessages';

const DevicesScreen = () => {
  const {sessions, error, loadSessions} = useStore('devices', state => state);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) {
      loadSessions();
    }
  }, [isOffline, loadSessions]);

  return (
    <SettingsScreenContainer
      title="Signed-in devices"
      isLoaded={Boolean(sessions)}
      error={error}
      errorTitle="Couldn’t load your devices"
      onRetry={loadSessions}>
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
        {sessions?.map(session => (
          <DeviceRow key={session.id} session={session} />
        ))}
      </Card>
      <SettingsNote>
        Lost a phone, or don’t recognize one? Sign it out here. Resetting your
        password signs them all out.
      </SettingsNote>
    </SettingsScreenContainer>
  );
};

export default DevicesScreen;
