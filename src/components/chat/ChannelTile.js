import {View} from 'react-native';
import IconTile from '../IconTile';

const STROKE_CLASSES = 'absolute rounded-full bg-link';
const STROKE_OFFSETS = [0.3, 0.7];

/** The icon set has no hash sign, so its four strokes are drawn here. */
const ChannelTile = ({size = 44}) => {
  const length = Math.round(size * 0.38);
  const thickness = Math.max(2, Math.round(size / 20));
  const getStart = offset => Math.round(length * offset - thickness / 2);

  return (
    <IconTile size={size}>
      <View style={{width: length, height: length}}>
        {STROKE_OFFSETS.map(offset => (
          <View
            key={`row-${offset}`}
            className={STROKE_CLASSES}
            style={{top: getStart(offset), width: length, height: thickness}}
          />
        ))}
        {STROKE_OFFSETS.map(offset => (
          <View
            key={`column-${offset}`}
            className={`${STROKE_CLASSES} rotate-[10deg]`}
            style={{left: getStart(offset), width: thickness, height: length}}
          />
        ))}
      </View>
    </IconTile>
  );
};

export default ChannelTile;
