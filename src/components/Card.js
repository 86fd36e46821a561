import clsx from 'clsx';
import {Children, Fragment} from 'react';
import {View} from 'react-native';

/** A rounded surface that draws a hairline between its direct children. */
const Card = ({className, children}) => (
  <View className={clsx('overflow-hidden rounded-card bg-surface', className)}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <View className="h-px bg-border" />}
        {child}
      </Fragment>
    ))}
  </View>
);

export default Card;
