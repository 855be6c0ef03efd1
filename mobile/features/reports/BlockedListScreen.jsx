import dayjs from 'dayjs';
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
import { nameOf } from '../../services/memberName';
import { unblockMember, useBlockedMembers } from '../blocks/blockMember';
import { report } from './report';

const renderRow = ({ item }) => <BlockedRow member={item} />;

export function BlockedListScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('blocks.list.title')} />}>
      <PagedList
        store={useBlockedMembers}
        renderItem={renderRow}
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
        <View className="shrink">
          <Text variant="strong">{name}</Text>
          <Text variant="caption">
            {t('blocks.list.since', { date: dayjs(member.blockedAt).format('ll') })}
          </Text>
        </View>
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
