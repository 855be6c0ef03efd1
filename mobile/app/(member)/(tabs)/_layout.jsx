import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../../components/navigation/TabBar';
import { useUnreadTotal } from '../../../features/chat/chatSession';
import { useIsWide } from '../../../hooks/useIsWide';

export default function TabsLayout() {
  const { t } = useTranslation();
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  const unread = useUnreadTotal();
  const tabs = [
    { name: 'profiles', title: t('common.tabs.profiles'), icon: 'people' },
    { name: 'board', title: t('common.tabs.board'), icon: 'newspaper' },
    { name: 'chats', title: t('common.tabs.chats'), icon: 'chatbubbles', badge: unread },
    { name: 'my', title: t('common.tabs.my'), icon: 'person' },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(navigator) => <TabBar tabs={tabs} {...navigator} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
