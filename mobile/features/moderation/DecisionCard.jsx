import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { nameOf } from '../../services/memberName';
import { dayAndTime } from '../chat/wording';
import { AllReportsButton } from './AllReportsButton';
import { CardHeading } from './CardHeading';
import { undo } from './decisions';
import { ReportSummary } from './ReportSummary';
import { outcomeOf, reportCountText } from './wording';

const ACTION_ICONS = { dismiss: 'checkmark', hide: 'eye-off', suspend: 'ban' };

export function DecisionCard({ decision, list }) {
  const { t } = useTranslation();
  const { action, report, reportCount, moderator, createdAt, undoneBy, undoneAt } = decision;
  const byWhom = (person, time) => ({ name: nameOf(person), time: dayAndTime(time) });
  return (
    <Card flush testID="decision">
      <View className="gap-3 border-b border-line bg-field/50 p-4">
        <CardHeading
          icon={ACTION_ICONS[action]}
          tone={undoneAt ? 'neutral' : 'primary'}
          title={outcomeOf(decision)}
          detail={t('moderation.decidedBy', byWhom(moderator, createdAt))}
        />
        {undoneAt ? (
          <Text variant="label" tone="warning">
            {t('moderation.undoneBy', byWhom(undoneBy, undoneAt))}
          </Text>
        ) : (
          <Button
            compact
            variant="secondary"
            icon="arrow-undo"
            label={t('moderation.undo')}
            onPress={() => undo(decision, list)}
          />
        )}
      </View>
      <View className="gap-3 p-4">
        {report ? (
          <ReportSummary report={report} tag={reportCountText(reportCount)} />
        ) : (
          <Text variant="secondary">{t('moderation.reportExpired')}</Text>
        )}
        <AllReportsButton targetId={decision.targetId} />
      </View>
    </Card>
  );
}
