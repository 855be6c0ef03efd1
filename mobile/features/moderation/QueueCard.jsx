import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, CardFooter } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { AllReportsButton } from './AllReportsButton';
import { chooseSuspension, decide } from './decisions';
import { ReportSummary } from './ReportSummary';
import { SubjectHeader } from './SubjectHeader';
import { reportCountText } from './wording';

/** One case of `list`. `isAboutOneMember` says that the list is already of this member's cases. */
export function QueueCard({ report, list, isAboutOneMember }) {
  const { t } = useTranslation();
  const { afterEdit, hiddenBy, reportCount, newReporterCount } = report;
  return (
    <Card flush testID="report">
      <SubjectHeader report={report} isLink={!isAboutOneMember} />
      <View className="gap-3 p-4">
        <ReportSummary omitsSubject report={report} tag={reportCountText(reportCount)}>
          {afterEdit ? <Notice message={t('moderation.editNote')} /> : null}
          {hiddenBy && !afterEdit ? (
            <Remark icon="eye-off" text={t(`moderation.hiddenBy.${hiddenBy}`)} />
          ) : null}
          {newReporterCount > 0 ? (
            <Remark
              icon="alert-circle"
              text={t('moderation.newReporters', { count: newReporterCount })}
            />
          ) : null}
        </ReportSummary>
        <AllReportsButton targetId={report.targetId} />
      </View>
      <CardFooter>
        <DecisionButtons key={report.id} report={report} list={list} />
      </CardFooter>
    </Card>
  );
}

function Remark({ icon, text }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} tone="warning" />
      <Text variant="label" tone="warning" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function DecisionButtons({ report, list }) {
  const { t } = useTranslation();
  const [isBusy, setBusy] = useState(false);

  const pill = (action, variant, act = () => decide(report, { action }, list)) => (
    <Button
      compact
      variant={variant}
      label={t(`moderation.actions.${action}`)}
      className="grow"
      disabled={isBusy}
      onPress={() => {
        setBusy(true);
        return act().finally(() => setBusy(false));
      }}
    />
  );

  return (
    <>
      {pill('dismiss', 'secondary')}
      {pill('hide', 'tinted')}
      {pill('suspend', 'dangerTinted', () => chooseSuspension(report, list))}
    </>
  );
}
