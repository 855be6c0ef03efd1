import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { dayAndTime } from '../chat/wording';
import { CardHeading } from './CardHeading';
import { Evidence } from './Evidence';
import { subjectNameOf } from './verdicts';

const TARGET_ICONS = {
  profile: 'person',
  post: 'newspaper',
  photo: 'image',
  message: 'chatbubble',
};

function Fact({ label, text }) {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text variant="secondary" className="min-w-20">
        {label}
      </Text>
      <Text variant="secondary" tone="title" className="shrink grow basis-36">
        {text}
      </Text>
    </View>
  );
}

/** Why, about whom and by whom, then the evidence. `tag` joins the line under the reason. */
export function ReportSummary({ report, tag }) {
  const { t } = useTranslation();
  const { targetType, reason, urgent, note, subject, reporter, createdAt } = report;
  const ageOf = ({ ageBand }) =>
    ageBand && t('moderation.age', { band: t(`common.ageBands.${ageBand}`) });
  const line = (...parts) => parts.filter(Boolean).join(' · ');
  return (
    <>
      <CardHeading
        icon={TARGET_ICONS[targetType]}
        tone={urgent ? 'danger' : 'accent'}
        title={t(`reports.reasons.${reason}`)}
        detail={line(t(`moderation.targets.${targetType}`), dayAndTime(createdAt), tag)}
      />
      <View className="gap-1">
        <Fact label={t('moderation.subject')} text={line(subjectNameOf(report), ageOf(subject))} />
        <Fact label={t('moderation.reporter')} text={ageOf(reporter)} />
      </View>
      {note ? (
        <View className="border-l-2 border-idle pl-3">
          <Text variant="caption">{t('moderation.note')}</Text>
          <Text variant="secondary" tone="title">
            {note}
          </Text>
        </View>
      ) : null}
      <Evidence report={report} />
    </>
  );
}
