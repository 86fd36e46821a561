import {useMemo} from 'react';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useRegion} from '../../../hooks/useRegion';
import {useServices} from '../../../hooks/useRuntime';
import {splitTextSpans} from '../../../utils/chat/textSpans';
import {showErrorToast} from '../../../utils/showToast';
import Typography from '../../Typography';
import {useThreadContext} from './ThreadContext';

const TextSpan = ({span: {type, text, value}, color, onLongPress}) => {
  const {linking} = useServices();
  const {showNumberMenu} = useThreadContext();

  if (type === 'mention') {
    return (
      <Typography weight="semibold" color={color}>
        {text}
      </Typography>
    );
  }
  const handlePress = () =>
    type === 'phone'
      ? showNumberMenu(value)
      : linking.openUrl(value).catch(showErrorToast);
  return (
    <Typography
      role="link"
      color={color}
      className="underline"
      onPress={handlePress}
      onLongPress={onLongPress}>
      {text}
    </Typography>
  );
};

/** A message body with tappable links and numbers, and highlighted mentions. */
const MessageText = ({
  message: {body, mentionedUserIds, editedAt},
  tone,
  onLongPress,
}) => {
  const region = useRegion();
  const {getName} = useViewer();
  const spans = useMemo(() => {
    const mentionedUsers = mentionedUserIds?.map(id => ({
      id,
      name: getName({userId: id}),
    }));
    return splitTextSpans(body, {region, mentionedUsers});
  }, [body, mentionedUserIds, region, getName]);

  return (
    <Typography color={tone.color}>
      {spans.map((span, index) =>
        span.type === 'text' ? (
          span.text
        ) : (
          <TextSpan
            key={index}
            span={span}
            color={tone.linkColor}
            onLongPress={onLongPress}
          />
        ),
      )}
      {editedAt && (
        <Typography variant="caption" color={tone.detailColor}>
          {' (edited)'}
        </Typography>
      )}
    </Typography>
  );
};

export default MessageText;
