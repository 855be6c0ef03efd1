import { useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Avatar } from '../../components/photos/Avatar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { nameOf } from '../../services/memberName';
import { createPagedStore } from '../../services/pagedStore';
import { unblockMember } from '../blocks/blockMember';
import { report } from './report';

const useBlockedMembers = createPagedStore((cursor) => api.get('/blocks', { cursor }));

appEvents.on('memberUnblocked', ({ memberId }) => {
  useBlockedMembers.getState().removeItems(({ id }) => id === memberId);
});

function bringUpToDate() {
  const { status, revalidate } = useBlockedMembers.getState();
  if (status === 'ready') revalidate();
}

export function BlockedListScreen() {
  const { t } = useTranslation();
  useFocusEffect(bringUpToDate);
  return (
    <Screen header={<BackHeader title={t('blocks.list.title')} />}>
      <PagedList
        store={useBlockedMembers}
        renderItem={({ item }) => <BlockedRow member={item} />}
        empty={{
          icon: 'shield-checkmark-outline',
          title: t('blocks.list.emptyTitle'),
          message: t('blocks.list.emptyMessage'),
        }}
      />
    </Screen>
  );
}

function BlockedRow({ member }) {
  const { t } = useTranslation();
  const name = nameOf(member);
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-3">
      <View className="shrink grow flex-row items-center gap-3">
        <Avatar photo={member.photo} size={44} />
        <Text variant="strong" className="shrink">
          {name}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="flag-outline"
          label={t('reports.reportNamed', { name })}
          onPress={() => report({ member, isBlocked: true })}
        />
        <Button
          compact
          variant="tinted"
          label={t('blocks.unblock')}
          aria-label={t('blocks.unblockNamed', { name })}
          onPress={() => unblockMember(member)}
        />
      </View>
    </Card>
  );
}
