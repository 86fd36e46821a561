import {useState} from 'react';
import {useStore, useStores} from '../../hooks/useRuntime';
import ActionSheet from '../ActionSheet';
import CallTile from './CallTile';

const ROUTE_APPEARANCES = {
  earpiece: {label: 'Phone', icon: 'phone-portrait-outline'},
  speaker: {label: 'Speaker', icon: 'volume-high'},
  headset: {label: 'Headset', icon: 'headset'},
  bluetooth: {label: 'Bluetooth', icon: 'bluetooth'},
};

const isAccessory = routeType => ['headset', 'bluetooth'].includes(routeType);

/** Switches the speaker on and off, or lists the routes when an accessory is connected. */
const AudioRouteTile = () => {
  const {loadRoutes, selectRouteType} = useStores().audioRoute.getState();
  const routeType = useStore('audioRoute', state => state.routeType);
  const routes = useStore('audioRoute', state => state.routes);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const handlePress = async () => {
    if ((await loadRoutes()).some(route => isAccessory(route.type))) {
      setIsSheetVisible(true);
    } else {
      await selectRouteType(routeType === 'speaker' ? 'earpiece' : 'speaker');
    }
  };

  return (
    <>
      <CallTile
        {...ROUTE_APPEARANCES[isAccessory(routeType) ? routeType : 'speaker']}
        isActive={routeType !== 'earpiece'}
        onPress={handlePress}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title="Play the call through"
        actions={routes.map(({type}) => ({
          ...ROUTE_APPEARANCES[type],
          isSelected: type === routeType,
          onPress: () => selectRouteType(type),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default AudioRouteTile;
