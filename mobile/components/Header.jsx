import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A screen that was opened by a link has nothing behind it, so it goes home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A tab's `title`, or `children` in its place, with `actions` (IconButtons) at the right. */
export function TabHeader({ title, actions, children }) {
  return (
    <View className="min-h-16 flex-row items-center gap-1 px-4 py-2">
      <View className="flex-1">{children ?? <Text variant="title">{title}</Text>}</View>
      {actions}
    </View>
  );
}

/** A pushed screen's back button and `title`, or `children` in its place, then `actions`. */
export function BackHeader({ title, actions, onBack = goBack, children }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-3.5 py-2">
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onBack()} />
      <View className="flex-1">
        {children}
        {title ? (
          <Text capped variant="section" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
