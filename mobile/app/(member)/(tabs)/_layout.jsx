import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { TabBar } from '../../../components/navigation/TabBar';
import { SIDEBAR_WIDTH } from '../../../constants/layout';
import { useUnreadTotal } from '../../../features/chat/chatSession';
import { IsInTabContext } from '../../../hooks/useBottomClearance';
import { useIsWide } from '../../../hooks/useIsWide';

export default function TabsLayout() {
  const { t } = useTranslation();
  const unread = useUnreadTotal();
  const isWide = useIsWide();
  const tabs = [
    { name: 'profiles', title: t('common.tabs.profiles'), icon: 'people' },
    { name: 'board', title: t('common.tabs.board'), icon: 'newspaper' },
    { name: 'chats', title: t('common.tabs.chats'), icon: 'chatbubbles', badge: unread },
    { name: 'my', title: t('common.tabs.my'), icon: 'person' },
  ];
  return (
    <IsInTabContext value>
      <Tabs
        // Not `tabBarPosition`: changing it moves the screens, and they lose their scroll position.
        screenOptions={{
          headerShown: false,
          // public/index.html knows a tab by its `contain`, which phones ignore.
          sceneStyle: { marginLeft: isWide ? SIDEBAR_WIDTH : 0, contain: 'strict' },
        }}
        // A field in the tab that is left stays mounted, and would keep the keyboard.
        screenListeners={{ tabPress: () => Keyboard.dismiss() }}
        tabBar={(props) => <TabBar tabs={tabs} {...props} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </IsInTabContext>
  );
}
