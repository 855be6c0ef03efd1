import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PagedList, refreshList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { DecisionCard } from './DecisionCard';
import { bringListsUpToDate, useDecisions, useQueue } from './lists';
import { QueueCard } from './QueueCard';

const LISTS = {
  queue: {
    store: useQueue,
    renderItem: ({ item }) => <QueueCard report={item} />,
    emptyIcon: 'shield-checkmark-outline',
  },
  decisions: {
    store: useDecisions,
    renderItem: ({ item }) => <DecisionCard decision={item} />,
    emptyIcon: 'time-outline',
  },
};

export function ConsoleScreen() {
  const { t } = useTranslation();
  const [shown, setShown] = useState('queue');
  const { store, renderItem, emptyIcon } = LISTS[shown];
  useFocusEffect(bringListsUpToDate);

  const title = t('moderation.title');
  const refresh = (
    <IconButton icon="refresh" label={t('moderation.refresh')} onPress={() => refreshList(store)} />
  );
  return (
    <Screen header={<BackHeader title={title} actions={refresh} />}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2 px-4 pb-1">
        {Object.keys(LISTS).map((name) => (
          <Chip
            key={name}
            label={t(`moderation.lists.${name}.name`)}
            selected={name === shown}
            onPress={() => setShown(name)}
          />
        ))}
      </View>
      <PagedList
        key={shown}
        store={store}
        renderItem={renderItem}
        empty={{
          icon: emptyIcon,
          title: t(`moderation.lists.${shown}.emptyTitle`),
          message: t(`moderation.lists.${shown}.emptyMessage`),
        }}
      />
    </Screen>
  );
}
