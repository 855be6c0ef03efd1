import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIRST_MESSAGE_COST } from '../../../../contract/limits';
import { Card } from '../../../components/Card';
import { Avatar } from '../../../components/photos/Avatar';
import { Photo } from '../../../components/photos/Photo';
import { Text } from '../../../components/Text';

/** `children` are the message to them. */
export function RecipientCard({ recipient, post, children }) {
  const { t } = useTranslation();
  const { nickname, photo, ageBand, regionCode } = recipient;
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar photo={photo} size={48} />
        <View className="flex-1">
          <Text variant="strong">{t('chat.compose.to', { name: nickname })}</Text>
          {ageBand ? (
            <Text variant="secondary">
              {`${t(`common.ageBands.${ageBand}`)} · ${t(`common.regions.${regionCode}`)}`}
            </Text>
          ) : null}
        </View>
      </View>
      {post ? <QuotedPost post={post} /> : null}
      {children}
    </Card>
  );
}

function QuotedPost({ post: { text, photos } }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-field p-3">
      <View className="flex-1">
        <Text variant="caption">{t('chat.compose.aboutPost')}</Text>
        <Text variant="secondary" tone="body" numberOfLines={2}>
          {text || t('chat.photo')}
        </Text>
      </View>
      {photos.length > 0 ? <Photo photo={photos[0]} className="h-12 w-12 rounded-lg" /> : null}
    </View>
  );
}

export function CostCard({ balance }) {
  const { t } = useTranslation();
  const remaining = balance - FIRST_MESSAGE_COST;
  return (
    <Card className="gap-2">
      <Amount label={t('chat.compose.cost')} points={FIRST_MESSAGE_COST} tone="link" />
      <Amount label={t('chat.compose.balance')} points={balance} />
      {remaining >= 0 ? <Amount label={t('chat.compose.after')} points={remaining} /> : null}
      <Text variant="secondary" className="mt-1 border-t border-line pt-3">
        {t('chat.compose.freeAfter')}
      </Text>
    </Card>
  );
}

function Amount({ label, points, tone }) {
  const { t } = useTranslation();
  const amount = t('chat.compose.points', { points });
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${amount}`}
      className="flex-row flex-wrap justify-between gap-x-3"
    >
      <Text>{label}</Text>
      <Text variant="strong" tone={tone}>
        {amount}
      </Text>
    </View>
  );
}
