import {ScrollView, View} from 'react-native';
import Button from './Button';
import IconTile from './IconTile';
import Typography from './Typography';

/** Fills a screen that has no content. Each action is {label, onPress}. */
const EmptyState = ({icon, tone, title, message, action, secondaryAction}) => (
  <ScrollView
    className="flex-1"
    keyboardShouldPersistTaps="handled"
    contentContainerClassName="grow items-center justify-center px-6 py-4">
    <IconTile icon={icon} tone={tone} size={88} />
    <Typography
      role="heading"
      variant="title"
      className="mt-5 max-w-full text-center">
      {title}
    </Typography>
    <Typography
      color="text-secondary"
      className="mt-2 w-full max-w-[310px] text-center">
      {message}
    </Typography>
    <View className="mt-5 max-w-full items-center gap-2">
      {action && <Button className="min-w-32 max-w-full" {...action} />}
      {secondaryAction && (
        <Button variant="link" className="max-w-full" {...secondaryAction} />
      )}
    </View>
  </ScrollView>
);

export default EmptyState;
