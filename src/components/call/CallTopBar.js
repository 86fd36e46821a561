import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {selectCallMedia} from '../../stores/call/callMediaStore';
import IconButton from '../IconButton';
import Pill from '../Pill';

// Both pills share one line with the Minimize button.
const MAX_PILL_FONT_SCALE = 1.15;

const QUALITY_PILLS = {
  good: {label: 'Good', tone: 'success'},
  fair: {label: 'Fair', tone: 'warning'},
  poor: {label: 'Poor', tone: 'danger'},
  lost: {label: 'No signal', tone: 'danger', icon: 'cloud-offline'},
  offline: {label: 'Offline', tone: 'warning', icon: 'cloud-offline'},
};

const CallTopBar = ({call}) => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const quality = useStore('callMedia', state => {
    const media = selectCallMedia(state, call.id);
    if (media.isReconnecting) {
      return 'lost';
    }
    return isOffline ? 'offline' : media.quality;
  });

  return (
    <View className="min-h-[52px] flex-row items-center justify-between gap-2 pl-3.5 pr-4">
      <IconButton
        variant="tonal"
        icon="chevron-down"
        label="Minimize call"
        onPress={() => navigation.goBack()}
      />
      <View className="shrink flex-row items-center gap-2">
        {quality && (
          <View
            accessible
            role="status"
            aria-label={`Call quality: ${QUALITY_PILLS[quality].label}`}
            className="shrink">
            <Pill
              icon="cellular"
              maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
              {...QUALITY_PILLS[quality]}
            />
          </View>
        )}
        {call.isTranscribing && (
          <Pill
            icon="document-text-outline"
            label="Transcribing"
            maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
          />
        )}
      </View>
    </View>
  );
};

export default CallTopBar;
