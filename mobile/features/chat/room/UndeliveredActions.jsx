import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useChat } from '../chatSession';
import { undeliveredReason } from '../wording';

/** Under a message that failed or was refused: why, and what can be done about it. */
export function UndeliveredActions({ entry }) {
  const { t } = useTranslation();
  const { outbox, editUnsent } = useChat();
  const { clientId, kind, status, error } = entry;
  const reason = undeliveredReason(entry);
  const canBeReworded = status === 'refused' && kind === 'text' && error.code === 'invalid';
  return (
    <View className="-mt-1.5 mb-2.5 items-end gap-1">
      {reason ? (
        <Text variant="secondary" tone="danger" className="max-w-full text-right">
          {reason}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          compact
          variant="ghost"
          label={t('room.remove')}
          onPress={() => outbox.remove(clientId)}
        />
        {status === 'failed' ? (
          <Button
            compact
            variant="tinted"
            icon="refresh"
            label={t('room.retry')}
            onPress={() => outbox.retry(clientId)}
          />
        ) : null}
        {canBeReworded ? (
          <Button
            compact
            variant="tinted"
            icon="create-outline"
            label={t('room.edit')}
            onPress={() => editUnsent(clientId)}
          />
        ) : null}
      </View>
    </View>
  );
}
