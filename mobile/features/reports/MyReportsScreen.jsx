import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { IconDisc } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { cachedList } from '../../services/cache/lists';

const STATUS_LOOKS = {
  open: { icon: 'time', disc: 'accent', text: 'link' },
  actioned: { icon: 'shield-checkmark', disc: 'success', text: 'success' },
  dismissed: { icon: 'remove', disc: 'neutral', text: 'muted' },
  superseded: { icon: 'git-merge', disc: 'neutral', text: 'muted' },
};

const useMyReports = cachedList('/me/reports');
const renderRow = ({ item }) => <ReportRow report={item} />;

export function MyReportsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('reports.mine.title')} />}>
      <PagedList
        store={useMyReports}
        renderItem={renderRow}
        empty={{
          icon: 'flag-outline',
          title: t('reports.mine.emptyTitle'),
          message: t('reports.mine.emptyMessage'),
        }}
      />
    </Screen>
  );
}

function ReportRow({ report: { caseNumber, targetType, reason, status, createdAt } }) {
  const { t } = useTranslation();
  const look = STATUS_LOOKS[status];
  return (
    <Card className="flex-row items-center gap-3">
      <IconDisc name={look.icon} tone={look.disc} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">
          {`${t(`reports.reasons.${reason}`)} · ${t(`reports.targets.${targetType}`)}`}
        </Text>
        <Text variant="label" tone={look.text}>
          {t(`reports.mine.statuses.${status}`)}
        </Text>
        <Text variant="caption">
          {`${t('reports.caseNumber', { caseNumber })} · ${dayjs(createdAt).format('ll')}`}
        </Text>
      </View>
    </Card>
  );
}
