import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ErrorView, GoneView, LoadingView } from '../../../components/StateViews';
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
      <NoRecipient {...firstMessage} />
    </Screen>
  );
}

function NoRecipient({ recipient, loadError, reload }) {
  const { t } = useTranslation();
  if (recipient === undefined) {
    return loadError ? <ErrorView error={loadError} onRetry={reload} /> : <LoadingView />;
  }
  return (
    <GoneView
      icon="person-outline"
      title={t('chat.compose.goneTitle')}
      message={t('chat.compose.goneMessage')}
    />
  );
}
