import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useReportsOn } from './lists';
import { ReportSummary } from './ReportSummary';

/** Every report on one target, each with its own note and copy. */
export function TargetReportsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen header={<BackHeader title={t('moderation.allReports')} />}>
      <PagedList
        key={id}
        store={useReportsOn(id)}
        renderItem={({ item }) => (
          <Card className="gap-3">
            <ReportSummary isWhole report={item} tag={t(`moderation.statuses.${item.status}`)} />
          </Card>
        )}
        empty={{ icon: 'flag-outline', title: t('moderation.noReports') }}
      />
    </Screen>
  );
}
