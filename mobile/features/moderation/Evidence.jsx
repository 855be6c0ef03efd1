import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Photo } from '../../components/photos/Photo';
import { showPhotoViewer } from '../../components/photos/PhotoViewer';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { dayAndTime, messageText } from '../chat/wording';

const ON_CARD = { messages: 3, messageLines: 3, textLines: 6, photos: 4 };

/** The copy that a report kept. Unless `isWhole`, long parts are cut so that a card stays short. */
export function Evidence({ report: { id, targetType, subject, preview }, isWhole }) {
  const { t } = useTranslation();
  const { text, photos, messages } = preview;
  const isEmpty = !text && photos.length === 0 && messages.length === 0;
  // A profile's chat is further evidence, and a message's is what led up to it.
  const followsChat = targetType !== 'profile' && messages.length > 0;
  const chatEnd = messages
    .slice(-ON_CARD.messages)
    .map((message) => (
      <CopiedMessage
        key={message.seq}
        message={message}
        subjectId={subject.id}
        lines={ON_CARD.messageLines}
      />
    ));
  const openChat = () =>
    router.navigate({ pathname: '/moderation/chat/[id]', params: { id, subjectId: subject.id } });

  return (
    <View className="gap-2 rounded-xl bg-field p-3">
      {isEmpty ? <Text variant="secondary">{t('moderation.nothingCopied')}</Text> : null}
      {followsChat ? (
        <>
          {chatEnd}
          <Text variant="label" tone="danger">
            {t('moderation.reportedMessage')}
          </Text>
        </>
      ) : null}
      {text ? <Text numberOfLines={isWhole ? undefined : ON_CARD.textLines}>{text}</Text> : null}
      <CopiedPhotos photos={isWhole ? photos : photos.slice(0, ON_CARD.photos)} />
      {followsChat ? null : chatEnd}
      {messages.length > 0 ? (
        <Button compact variant="ghost" label={t('moderation.readChat')} onPress={openChat} />
      ) : null}
    </View>
  );
}

function CopiedPhotos({ photos }) {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={t('common.photoPosition', { position: index + 1, total: photos.length })}
          onPress={() => showPhotoViewer({ photos, index, private: true })}
        >
          <Photo private photo={photo} className="h-20 w-20 rounded-lg" />
        </Touchable>
      ))}
    </View>
  );
}

/** The reported member's messages are at the left, as the reporter saw them. */
export function CopiedMessage({ message, subjectId, lines }) {
  const { t } = useTranslation();
  const { senderId, kind, photo, createdAt } = message;
  const isSubjects = senderId === subjectId;
  const sender = t(isSubjects ? 'moderation.subject' : 'moderation.reporter');
  const side = isSubjects ? 'self-start rounded-tl bg-card' : 'self-end rounded-tr bg-disc';
  return (
    <View className={`max-w-[85%] gap-1 rounded-[18px] border border-line px-3 py-2 ${side}`}>
      <Text variant="caption">{`${sender} · ${dayAndTime(createdAt)}`}</Text>
      {photo ? (
        <CopiedPhotos photos={[photo]} />
      ) : (
        <Text numberOfLines={lines}>
          {kind === 'photo' ? t('chat.photoRemoved') : messageText(message)}
        </Text>
      )}
    </View>
  );
}
