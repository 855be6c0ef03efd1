import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, CardFooter } from '../../components/Card';
import { Text } from '../../components/Text';
import { useSession } from '../session/useSession';
import { AllReportsButton } from './AllReportsButton';
import { ReportSummary } from './ReportSummary';
import { chooseSuspension, decide } from './verdicts';

export function QueueCard({ report }) {
  const { t } = useTranslation();
  const isOwnCase = useSession(({ me }) => me?.id === report.subject.id);
  return (
    <Card flush testID="report">
      <View className="gap-3 p-4">
        <ReportSummary
          report={report}
          tag={t('moderation.reportCount', { count: report.reportCount })}
        />
        <AllReportsButton targetId={report.targetId} />
      </View>
      <CardFooter>
        {isOwnCase ? (
          <Text variant="secondary" className="shrink">
            {t('moderation.ownCase')}
          </Text>
        ) : (
          <Verdicts key={report.id} report={report} />
        )}
      </CardFooter>
    </Card>
  );
}

function Verdicts({ report }) {
  const { t } = useTranslation();
  const [isBusy, setBusy] = useState(false);

  const pill = (action, variant, act = () => decide(report, { action })) => (
    <Button
      compact
      variant={variant}
      label={t(`moderation.actions.${action}`)}
      className="grow"
      disabled={isBusy}
      onPress={() => {
        setBusy(true);
        act().finally(() => setBusy(false));
      }}
    />
  );

  return (
    <>
      {pill('dismiss', 'secondary')}
      {pill('hide', 'tinted')}
      {pill('suspend', 'dangerTinted', () => chooseSuspension(report))}
    </>
  );
}
