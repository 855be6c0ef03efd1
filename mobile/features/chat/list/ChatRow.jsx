import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Avatar } from '../../../components/photos/Avatar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMember } from '../../../hooks/useRecords';
import { nameOf } from '../../../services/memberName';
import { useChat } from '../chatSession';
import { showRoomMenu } from '../roomActions';
import { rowTime } from '../wording';
import { previewOf, waitingIn } from './rowSummary';
import { useWhileUncovered } from './useWhileUncovered';

const TAGS = {
  me: { fill: 'bg-disc', tone: 'link' },
  partner: { fill: 'bg-field', tone: 'muted' },
};

export const ChatRow = memo(function ChatRow({ room, isOpen, onOpen }) {
  const { t } = useTranslation();
  const { outbox, roomDrafts } = useChat();
  const queue = useWhileUncovered(outbox.store, room.id);
  const draft = useWhileUncovered(roomDrafts, room.id);
  const partner = useMember(room.partner.id) ?? room.partner;
  const isUnread = room.unreadCount > 0;
  const name = nameOf(partner);
  const preview = previewOf({ room, queue, draft, t });
  const waitingFor = waitingIn(room);
  const tag = waitingFor && t(`chat.waitingFor.${waitingFor}`);
  const time = rowTime(room.lastMessageAt);
  const spoken = [
    name,
    time,
    tag,
    preview.text,
    isUnread && t('chat.unread', { unread: room.unreadCount }),
    room.favorite && t('chat.favorite'),
  ];
  const closedFrame = isUnread ? 'border-accent/30 bg-chosen' : 'border-transparent bg-card';

  return (
    <Touchable
      testID="chat-row"
      label={spoken.filter(Boolean).join(', ')}
      aria-current={isOpen}
      accessibilityActions={[{ name: 'longpress', label: t('chat.menu') }]}
      onAccessibilityAction={() => showRoomMenu(room.id)}
      className={`flex-row items-center gap-3 rounded-2xl border p-3.5 web:select-none ${isOpen ? 'border-accent bg-disc/60' : closedFrame}`}
      onPress={() => onOpen(room.id)}
      onLongPress={() => showRoomMenu(room.id)}
    >
      <Avatar photo={partner.photo} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-1.5">
          <Text capped variant="strong" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {room.favorite ? <Icon name="star" size={14} /> : null}
          <Text capped variant="caption" className="ml-auto shrink-0 pl-1">
            {time}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {tag ? <Tag label={tag} {...TAGS[waitingFor]} /> : null}
          <View className="shrink grow basis-28 flex-row items-center gap-2 overflow-hidden">
            <Text
              capped
              variant="secondary"
              tone={preview.tone}
              numberOfLines={1}
              className="flex-1"
            >
              {preview.text}
            </Text>
            <Badge count={room.unreadCount} />
          </View>
        </View>
      </View>
    </Touchable>
  );
});

function Tag({ label, fill, tone }) {
  return (
    <View className={`shrink rounded-full px-2 py-0.5 ${fill}`}>
      <Text capped variant="caption" tone={tone} numberOfLines={1} className="font-semibold">
        {label}
      </Text>
    </View>
  );
}
