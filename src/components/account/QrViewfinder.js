import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {usePermission} from '../../hooks/usePermission';
import {useServices} from '../../hooks/useRuntime';
import CameraNotice from './CameraNotice';

/** The camera with a square guide, or the reason why it is not available. */
const QrViewfinder = ({onScan}) => {
  const {errorReporter, permissions, qrScanner} = useServices();
  const isGranted = usePermission('camera');
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  const handleError = error => {
    errorReporter.reportError(error);
    setHasFailed(true);
  };

  if (isGranted === false) {
    return (
      <CameraNotice
        title="Camera is off"
        message="Ringwell needs the camera to scan your code. Allow it in Settings, or choose a saved image of the code."
        action={{label: 'Open Settings', onPress: permissions.openSettings}}
      />
    );
  }
  if (hasFailed) {
    return (
      <CameraNotice
        title="The camera didn’t start"
        message="Try again, or choose a saved image of the code."
        action={{label: 'Try again', onPress: () => setHasFailed(false)}}
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label="Camera viewfinder"
      className="aspect-square w-full items-center justify-center overflow-hidden rounded-card border border-border bg-scrim">
      {isGranted && (
        <qrScanner.CameraView
          isActive={isFocused}
          onScan={onScan}
          onError={handleError}
        />
      )}
      <View className="h-2/3 w-2/3 rounded-sheet border-[3px] border-on-primary" />
    </View>
  );
};

export default QrViewfinder;
