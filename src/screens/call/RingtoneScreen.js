import Card from '../../components/Card';
import Icon from '../../components/Icon';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SettingRow from '../../components/SettingRow';
import SettingsNote from '../../components/SettingsNote';
import {useRingtonePreview} from '../../hooks/call/useRingtonePreview';
import {useIsOffline, useSession} from '../../hooks/useRuntime';
import {getRingtone, RINGTONES} from '../../utils/call/ringtones';
import {showErrorToast} from '../../utils/showToast';

const RingtoneScreen = () => {
  const selectedId = useSession(
    state => getRingtone(state.user?.ringtoneId).id,
  );
  const updateUser = useSession(state => state.updateUser);
  const isOffline = useIsOffline();
  const {playingId, playPreview} = useRingtonePreview();

  const handleSelect = ringtoneId => {
    playPreview(ringtoneId);
    if (!isOffline) {
      updateUser({ringtoneId}).catch(error =>
        showErrorToast(error, {failureText: 'Couldn’t change your ringtone.'}),
      );
    }
  };

  return (
    <ScreenContainer title="Ringtone" isGrouped isScrollable>
      <OfflineBanner
        message="You can listen now, and choose once you reconnect."
        className="mt-2"
      />
      <Card className="mt-2">
        {RINGTONES.map(({id, name}) => (
          <SettingRow
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            icon={id === playingId ? 'volume-high' : 'musical-notes-outline'}
            label={name}
            trailing={
              id === selectedId ? <Icon name="checkmark" color="link" /> : null
            }
            onPress={() => handleSelect(id)}
          />
        ))}
      </Card>
      <SettingsNote>
        Tap a ringtone to hear it. It plays for every Ringwell call.
      </SettingsNote>
    </ScreenContainer>
  );
};

export default RingtoneScreen;
