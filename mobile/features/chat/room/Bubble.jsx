import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { showMessageMenu } from '../../reports/reportMessage';
import { clockTime } from '../wording';
import { PhotoContent } from './PhotoContent';
import { UndeliveredActions } from './UndeliveredActions';

const LOOKS = {
  own: { frame: 'rounded-tr bg-primary', text: 'onPrimary', detail: 'onPrimary' },
  partner: { frame: 'rounded-tl bg-line', text: 'title', detail: 'body' },
  undelivered: { frame: 'rounded-tr bg-danger-fill', text: 'title', detail: 'danger' },
};
const STATUS_ICONS = {
  sending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
  refused: 'alert-circle',
};

function standInFor(message, t) {
  if (message.hidden) return t('room.hiddenMessage');
  const isPhotoGone = message.kind === 'photo' && !message.photo && !message.localPhoto;
  return isPhotoGone ? t('chat.photoRemoved') : null;
}

/**
 * `message` is a stored Message or an outbox entry. `status` is null for the partner's. The list
 * hands down `t`, because `useTranslation` copies the i18n instance for each view that mounts.
 */
export const Bubble = memo(function Bubble({ message, time, status, partnerName, t }) {
  const isOwn = status !== null;
  const isUndelivered = status === 'failed' || status === 'refused';
  const ownLook = isUndelivered ? LOOKS.undelivered : LOOKS.own;
  const look = isOwn ? ownLook : LOOKS.partner;
  const standIn = standInFor(message, t);
  const showsPhoto = message.kind === 'photo' && !standIn;
  const statusText = isOwn && t(`chat.status.${status}`);
  const sender = isOwn ? t('room.you') : partnerName;
  const content = standIn ?? message.text ?? t('chat.photo');
  const clock = clockTime(time);
  const spoken = [`${sender}: ${content}`, clock, statusText].filter(Boolean).join(', ');
  const openMenu = isOwn || standIn ? undefined : () => showMessageMenu(message);

  return (
    <View className={`py-1 ${isOwn ? 'items-end' : 'items-start'}`}>
      <Pressable
        testID="bubble"
        tabIndex={-1}
        onLongPress={openMenu}
        role="group"
        // A photo is a control of its own, which a screen reader must be able to reach.
        aria-label={showsPhoto ? undefined : spoken}
        accessible={!showsPhoto}
        className={`max-w-[85%] rounded-[18px] ${look.frame} ${showsPhoto ? 'p-1' : 'px-3 pb-1.5 pt-2'}`}
      >
        {showsPhoto ? (
          <PhotoContent message={message} label={spoken} onReportMenu={openMenu} />
        ) : (
          <Text tone={look.text} className={standIn ? 'italic' : ''}>
            {content}
          </Text>
        )}
        <View
          className={`mt-0.5 flex-row flex-wrap items-center justify-end gap-x-1 ${showsPhoto ? 'px-2 py-0.5' : ''}`}
        >
          <Text variant="caption" tone={look.detail}>
            {clock}
          </Text>
          {isOwn ? (
            <>
              <Icon name={STATUS_ICONS[status]} size={14} tone={look.detail} />
              <Text variant="caption" tone={look.detail}>
                {statusText}
              </Text>
            </>
          ) : null}
        </View>
      </Pressable>
      {isUndelivered ? <UndeliveredActions entry={message} /> : null}
    </View>
  );
});
