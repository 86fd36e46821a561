import {useEffect, useState} from 'react';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ConfirmModal from '../../components/ConfirmModal';
import IconButton from '../../components/IconButton';
import ListState from '../../components/ListState';
import ScreenContainer from '../../components/ScreenContainer';
import SettingRow from '../../components/SettingRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore} from '../../hooks/useRuntime';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatDayAndTime} from '../../utils/formatTime';

const TITLE = 'Signed-in devices';

const DeviceRow = ({session}) => {
  const revokeSession = useStore('devices', state => state.revokeSession);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = session.deviceName || 'Unnamed device';
  const {runAction: handleConfirm, isPending} = useAsyncAction(() => {
    setIsConfirming(false);
    return revokeSession(session.id);
  });

  return (
    <>
      <SettingRow
        icon="phone-portrait-outline"
        label={name}
        description={
          session.isCurrent
            ? 'This phone'
            : `Signed in: ${formatDayAndTime(session.createdAt)}`
        }
        trailing={
          !session.isCurrent && (
            <IconButton
              icon="log-out-outline"
              color="danger"
              label={`Sign out ${name}`}
              disabled={isPending}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmModal
        isVisible={isConfirming}
        isDestructive
        title={`Sign out ${name}?`}
        message="It will stop getting your calls and messages."
        confirmLabel="Sign out"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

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
    </ScreenContainer>
  );
};

export default DevicesScreen;
