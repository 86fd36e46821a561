import {ScrollView, View} from 'react-native';
import Button from './Button';
import IconTile from './IconTile';
import Typography from './Typography';

/** Fills a screen that has no content. Each action is {label, onPress}. */
const EmptyState = ({icon, tone, title, message, action, secondaryAction}) => (
  <ScrollView
    className="flex-1"
    keyboardShouldPersistTaps="handled"
    contentContainerClassName="grow items-center justify-center px-10 py-8">
    <IconTile icon={icon} tone={tone} size={88} />
    <Typography
      role="heading"
      variant="title"
      className="mt-5 max-w-full text-center">
      {title}
    </Typography>
    <Typography color="text-secondary" className="mt-2 max-w-full text-center">
      {message}
    </Typography>
    <View className="mt-5 items-center gap-2">
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </View>
  </ScrollView>
);

export default EmptyState;
