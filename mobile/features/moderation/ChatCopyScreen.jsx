import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { CopiedMessage } from './Evidence';
import { useChatCopy } from './lists';

/** The messages that one report kept, from the oldest. */
export function ChatCopyScreen() {
  const { t } = useTranslation();
  const { id, subjectId } = useLocalSearchParams();
  return (
    <Screen header={<BackHeader title={t('moderation.chatCopy')} />}>
      <PagedList
        key={id}
        store={useChatCopy(id)}
        renderItem={({ item }) => <CopiedMessage message={item} subjectId={subjectId} />}
        empty={{ icon: 'chatbubbles-outline', title: t('moderation.nothingCopied') }}
      />
    </Screen>
  );
}
