import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { errorText } from '../../../services/errorText';
import { useChat } from '../chatSession';

/** Under a message that failed, retry and remove; under one that was refused, why, and remove. */
export function UndeliveredActions({ entry: { clientId, status, error } }) {
  const { t } = useTranslation();
  const { outbox } = useChat();
  return (
    <View className="max-w-[85%] items-end gap-1 pt-1">
      {status === 'refused' ? (
        <Text variant="secondary" tone="danger" className="text-right">
          {errorText(error)}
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
      </View>
    </View>
  );
}
