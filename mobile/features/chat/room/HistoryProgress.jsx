import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import { useColors } from '../../../hooks/useColors';
import { useChat } from '../chatSession';

/**
 * The spinner of older messages, or the way to try them again. It is in the header, because over
 * the list it would cover text, and in the list it would move the text as it comes and goes.
 */
export function HistoryProgress({ roomId }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { histories } = useChat();
  const progress = useStore(histories.store, (byRoom) => {
    const { loadingOlder, hasOlder, error } = byRoom[roomId] ?? {};
    if (loadingOlder) return 'loading';
    return hasOlder && error ? 'failed' : null;
  });

  if (progress === 'loading') {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />;
  }
  if (progress !== 'failed') return null;
  return (
    <IconButton
      icon="refresh"
      tone="warning"
      label={t('room.loadOlder')}
      onPress={() => histories.loadOlder(roomId)}
    />
  );
}
