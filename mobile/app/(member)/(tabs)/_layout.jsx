import { useTranslation } from 'react-i18next';
import { Tabs } from '../../../components/navigation/Tabs';
import { useUnreadTotal } from '../../../features/chat/chatSession';

export default function TabsLayout() {
  const { t } = useTranslation();
  const unread = useUnreadTotal();
  const tabs = [
    { name: 'profiles', title: t('common.tabs.profiles'), icon: 'people' },
    { name: 'board', title: t('common.tabs.board'), icon: 'newspaper' },
    { name: 'chats', title: t('common.tabs.chats'), icon: 'chatbubbles', badge: unread },
    { name: 'my', title: t('common.tabs.my'), icon: 'person' },
  ];
  return <Tabs tabs={tabs} />;
}
