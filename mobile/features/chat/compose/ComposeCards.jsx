import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIRST_MESSAGE_COST, FIRST_MESSAGE_REFUND_DAYS } from '../../../../contract/limits';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { PartnerSummary } from '../PartnerSummary';
import { QuotedPost } from '../QuotedPost';

/** `children` are the message to them. */
export function RecipientCard({ recipient, post, children }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-4">
      <PartnerSummary {...recipient} title={t('chat.compose.to', { name: recipient.nickname })} />
      {post ? (
        <QuotedPost caption={t('chat.compose.aboutPost')} text={post.text} photo={post.photos[0]} />
      ) : null}
      {children}
    </Card>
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
      <Text variant="secondary">
        {t('chat.compose.refund', { days: FIRST_MESSAGE_REFUND_DAYS })}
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
