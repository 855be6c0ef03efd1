import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { pressOnce } from '../../../components/DoubleTapShield';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { currentChat } from '../chatSession';
import { clockTime } from '../wording';
import { DaySeparator } from './DaySeparator';
import { showMessageMenu } from './messageMenu';
import { CoveredPhoto, PhotoContent } from './PhotoContent';
import { isUndelivered } from './timelineRows';
import { UndeliveredActions } from './UndeliveredActions';

const SIDES = {
  own: {
    row: 'flex-row-reverse self-end',
    detail: 'items-end',
    top: 'rounded-tr',
    bottom: 'rounded-br',
  },
  partner: {
    row: 'flex-row self-start',
    detail: 'items-start',
    top: 'rounded-tl',
    bottom: 'rounded-bl',
  },
};
const FILLS = {
  own: { frame: 'bg-primary', text: 'onPrimary' },
  partner: { frame: 'bg-line', text: 'title' },
  undelivered: { frame: 'bg-danger-line', text: 'title' },
};
const STATUS_MARKS = {
  sending: { icon: 'time-outline', tone: 'muted' },
  sent: { icon: 'checkmark', tone: 'muted' },
  read: { icon: 'checkmark-done', tone: 'link' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  refused: { icon: 'alert-circle', tone: 'danger' },
};

/** What is said in the place of a message that cannot be shown, or null. */
function placeholderFor({ hidden, kind, photo, localPhoto }, t) {
  if (hidden) return t('room.hiddenMessage');
  if (kind === 'text') return null;
  if (kind !== 'photo') return t('room.unknownMessage');
  return photo || localPhoto ? null : t('chat.photoRemoved');
}

/**
 * One of `timelineRows`. The list hands down `t`, because `useTranslation` copies the i18n
 * instance for each view that mounts.
 */
export const Bubble = memo(function Bubble({ row, partnerName, onUncover, t }) {
  const { message, status, isCovered, joinsNext, nextDay } = row;
  const sender = status ? 'own' : 'partner';
  const side = SIDES[sender];
  const fill = FILLS[isUndelivered(status) ? 'undelivered' : sender];
  const corners = `rounded-[18px] ${side.top} ${joinsNext ? side.bottom : ''}`;

  const placeholder = placeholderFor(message, t);
  const showsPhoto = message.kind === 'photo' && !placeholder;
  const content = placeholder ?? message.text ?? t('chat.photo');
  const clock = clockTime(row.time);
  const statusText = status && t(`chat.status.${status}`);
  const name = status ? t('room.you') : partnerName;
  const spoken = [`${name}: ${content}`, clock, statusText].filter(Boolean).join(', ');

  const openMenu = placeholder ? undefined : () => showMessageMenu(message);
  const retry =
    status === 'failed' ? () => currentChat().outbox.retry(message.clientId) : undefined;
  const photoProps = { message, label: spoken, className: corners, onLongPress: openMenu };

  function renderContent() {
    if (!showsPhoto) {
      return (
        <View className={`shrink px-3 py-2 ${corners} ${fill.frame}`}>
          <Text tone={fill.text} className={placeholder ? 'italic' : ''}>
            {content}
          </Text>
        </View>
      );
    }
    if (isCovered) return <CoveredPhoto {...photoProps} onUncover={onUncover} />;
    return <PhotoContent {...photoProps} isOwn={Boolean(status)} onRetry={retry} />;
  }

  return (
    <>
      <Pressable
        testID="bubble"
        tabIndex={-1}
        onPress={retry && (() => pressOnce(retry))}
        onLongPress={openMenu}
        accessibilityActions={openMenu && [{ name: 'longpress', label: t('common.menu') }]}
        onAccessibilityAction={openMenu}
        role="group"
        // A photo is a control of its own, which a screen reader must be able to reach.
        aria-label={showsPhoto ? undefined : spoken}
        accessible={!showsPhoto}
        className={`max-w-full items-end gap-1 ${side.row} ${joinsNext ? 'mb-0.5' : 'mb-2.5'}`}
      >
        {renderContent()}
        <Details
          clock={joinsNext ? null : clock}
          mark={STATUS_MARKS[status]}
          statusText={row.namesStatus ? statusText : null}
          className={side.detail}
        />
      </Pressable>
      {isUndelivered(status) ? <UndeliveredActions entry={message} /> : null}
      {nextDay ? <DaySeparator time={nextDay} /> : null}
    </>
  );
});

/** Beside the bubble, in a column of steady width, so that a change of status wraps no text anew. */
function Details({ clock, mark, statusText, className }) {
  return (
    <View className={`min-w-[72px] flex-col-reverse ${className}`}>
      {clock ? (
        <Text capped variant="caption">
          {clock}
        </Text>
      ) : null}
      {mark ? (
        <View className="flex-row items-center gap-0.5">
          {statusText ? (
            <Text capped variant="caption" tone={mark.tone}>
              {statusText}
            </Text>
          ) : null}
          <Icon name={mark.icon} size={14} tone={mark.tone} />
        </View>
      ) : null}
    </View>
  );
}
