import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { MissingView } from '../../../components/StateViews';
import { ComposeForm } from './ComposeForm';
import { useFirstMessage } from './useFirstMessage';

export function ComposeScreen() {
  const { t } = useTranslation();
  const { recipientId, postId } = useLocalSearchParams();
  const firstMessage = useFirstMessage({ recipientId, postId });
  const header = <BackHeader title={t('chat.compose.title')} />;
  if (firstMessage.recipient) return <ComposeForm header={header} {...firstMessage} />;
  return (
    <Screen width="narrow" header={header}>
      <MissingView
        isGone={firstMessage.recipient === null}
        error={firstMessage.loadError}
        onRetry={firstMessage.reload}
        icon="person-outline"
        title={t('chat.compose.goneTitle')}
        message={t('chat.compose.goneMessage')}
      />
    </Screen>
  );
}
