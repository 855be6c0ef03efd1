import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, SIDEBAR_WIDTH } from '../../constants/layout';
import { useIsWide } from '../../hooks/useIsWide';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Wordmark } from '../Wordmark';

const CAPSULE_MARGIN = 12;

/** Draws `tabs`, each `{ name, title, icon, badge }`, as a floating capsule or as a sidebar. */
export function TabBar({ tabs, state, navigation }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  const items = state.routes.map((route, index) => {
    const tab = tabs.find(({ name }) => name === route.name);
    const place = { routeKey: route.key, isActive: index === state.index, isWide, navigation };
    return <Tab key={route.key} {...tab} {...place} />;
  });

  if (isWide) {
    return (
      <View
        className="absolute inset-y-0 left-0 border-r border-line bg-card"
        style={{ width: SIDEBAR_WIDTH, paddingTop: insets.top }}
      >
        <View className="px-6 py-4">
          <Wordmark compact />
        </View>
        <View role="tablist" className="gap-1 p-3">
          {items}
        </View>
      </View>
    );
  }
  return (
    <View
      role="tablist"
      className="absolute inset-x-5 flex-row rounded-[30px] border border-line bg-card p-1.5"
      style={{ ...FLOATING_SHADOW, bottom: Math.max(insets.bottom, CAPSULE_MARGIN) }}
    >
      {items}
    </View>
  );
}

const Tab = memo(function Tab({
  name,
  title,
  icon,
  badge,
  routeKey,
  isActive,
  isWide,
  navigation,
}) {
  const { t } = useTranslation();
  const shape = isWide ? 'flex-row gap-3 rounded-xl p-3' : 'flex-1 gap-0.5 rounded-3xl py-2';
  const tone = isActive ? 'link' : 'muted';

  function open() {
    // Lists listen for this, to go to the top when their tab is pressed again.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isActive) navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      label={badge ? t('common.tabWithUnread', { tab: title, unread: badge }) : title}
      aria-selected={isActive}
      className={`items-center ${shape} ${isActive ? 'bg-chosen' : 'bg-transparent'}`}
      onPress={open}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Text
        capped
        variant={isWide ? 'strong' : 'caption'}
        tone={tone}
        numberOfLines={1}
        className={isWide ? 'flex-1' : 'font-medium'}
      >
        {title}
      </Text>
      <Badge
        count={badge}
        className={isWide ? '' : 'absolute left-1/2 top-0 ml-1.5 border border-card'}
      />
    </Touchable>
  );
});
