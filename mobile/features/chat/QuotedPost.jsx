import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '../../components/photos/Photo';
import { Text } from '../../components/Text';

/** The grey strip that shows which post a chat is about. */
export function QuotedPost({ caption, text, photo }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-field p-3">
      <View className="flex-1">
        <Text variant="caption">{caption}</Text>
        <Text variant="secondary" tone="body" numberOfLines={2}>
          {text || t('chat.photo')}
        </Text>
      </View>
      {photo ? <Photo photo={photo} className="h-12 w-12 rounded-lg" /> : null}
    </View>
  );
}
