import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PagedList, refreshList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { DecisionCard } from './DecisionCard';
import { decisionList, queueList, useQueueSummary } from './lists';
import { QueueCard } from './QueueCard';
import { ReasonChip } from './ReasonChip';
import { summaryText } from './wording';

const EMPTY_ICONS = { queue: 'shield-checkmark-outline', decisions: 'time-outline' };

/** The queue and the decisions: everybody's, or those of the member whom the route names. */
export function ConsoleScreen() {
  const { t } = useTranslation();
  const { id: member } = useLocalSearchParams();
  const [shown, setShown] = useState('queue');
  const [reason, setReason] = useState(null);
  const isQueue = shown === 'queue';
  const list = isQueue ? queueList({ member, reason }) : decisionList({ member });
  const renderItem = useCallback(
    ({ item }) =>
      isQueue ? (
        <QueueCard report={item} list={list} isAboutOneMember={Boolean(member)} />
      ) : (
        <DecisionCard decision={item} list={list} />
      ),
    [isQueue, list, member],
  );

  const title = t(member ? 'moderation.memberTitle' : 'moderation.title');
  const refresh = (
    <IconButton icon="refresh" label={t('moderation.refresh')} onPress={() => refreshList(list)} />
  );
  return (
    <Screen header={<BackHeader title={title} actions={refresh} />}>
      <View className="flex-row flex-wrap justify-between gap-x-2 px-4 pb-1">
        <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
          {['queue', 'decisions'].map((name) => (
            <Chip
              key={name}
              label={t(`moderation.lists.${name}.name`)}
              selected={name === shown}
              onPress={() => setShown(name)}
            />
          ))}
        </View>
        {isQueue && !member ? <ReasonChip reason={reason} onChange={setReason} /> : null}
      </View>
      {isQueue && !member ? <QueueSummary /> : null}
      <PagedList
        key={`${shown} ${member} ${reason}`}
        store={list}
        renderItem={renderItem}
        empty={{
          icon: EMPTY_ICONS[shown],
          title: t(
            isQueue && reason ? 'moderation.noneForReason' : `moderation.lists.${shown}.emptyTitle`,
          ),
          message: t(`moderation.lists.${shown}.emptyMessage`),
        }}
      />
    </Screen>
  );
}

function QueueSummary() {
  const summary = useQueueSummary();
  if (summary.openCases === 0) return null;
  return (
    <Text variant="secondary" className="px-5 pb-1">
      {summaryText(summary)}
    </Text>
  );
}
