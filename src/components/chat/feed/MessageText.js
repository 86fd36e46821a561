import clsx from 'clsx';
import {useMemo} from 'react';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useRegion} from '../../../hooks/useRegion';
import {useServices} from '../../../hooks/useRuntime';
import {splitTextSpans} from '../../../utils/chat/textSpans';
import {showErrorToast} from '../../../utils/showToast';
import Touchable from '../../Touchable';
import Typography from '../../Typography';
import {useThreadContext} from './ThreadContext';

// With the label of an internal comment, one line is a 44 pt touch target.
const COMMENT_HIT_SLOP = {top: 24};

const isPressable = ({type}) => type === 'link' || type === 'phone';

const TextSpan = ({span, color, onPress, onLongPress}) =>
  isPressable(span) ? (
    <Typography
      role="link"
      color={color}
      className="underline"
      onPress={onPress}
      onLongPress={onLongPress}>
      {span.text}
    </Typography>
  ) : (
    <Typography weight="semibold" color={color}>
      {span.text}
    </Typography>
  );

/**
 * A message body with tappable links and numbers, and highlighted mentions. A
 * screen reader treats it as one element, so each link is also an action.
 */
const MessageText = ({
  message: {kind, body, replyTo, mentionedUserIds, editedAt},
  tone,
  onLongPress,
}) => {
  const {linking} = useServices();
  const {showNumberMenu} = useThreadContext();
  const region = useRegion();
  const {getName} = useViewer();
  const spans = useMemo(() => {
    const mentionedUsers = mentionedUserIds?.map(id => ({
      id,
      name: getName({userId: id}),
    }));
    return splitTextSpans(body, {region, mentionedUsers});
  }, [body, mentionedUserIds, region, getName]);

  const openSpan = ({type, value}) =>
    type === 'phone'
      ? showNumberMenu(value)
      : linking.openUrl(value).catch(showErrorToast);

  const spanActions = spans.filter(isPressable).map(span => ({
    label: `Open ${span.text}`,
    onPress: () => openSpan(span),
  }));

  return (
    <Touchable
      role="article"
      hitSlop={kind === 'comment' && !replyTo ? COMMENT_HIT_SLOP : undefined}
      customActions={spanActions}
      onLongPress={onLongPress}
      className={clsx(
        'min-w-11 justify-center px-3 pb-2',
        kind === 'comment' || replyTo ? 'pt-0.5' : 'min-h-11 pt-2',
        kind === 'image' ? 'max-w-[250px]' : 'max-w-full',
      )}>
      <Typography color={tone.color}>
        {spans.map((span, index) =>
          span.type === 'text' ? (
            span.text
          ) : (
            <TextSpan
              key={index}
              span={span}
              color={tone.linkColor}
              onPress={() => openSpan(span)}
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
    </Touchable>
  );
};

export default MessageText;
