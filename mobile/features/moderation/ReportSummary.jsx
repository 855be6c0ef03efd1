import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/Icon';
import { Text } from '../../components/Text';
import { dayAndTime } from '../chat/wording';
import { Evidence } from './Evidence';
import { subjectNameOf } from './verdicts';

const TARGET_ICONS = {
  profile: 'person',
  post: 'newspaper',
  photo: 'image',
  message: 'chatbubble',
};

export function CardHeading({ icon, tone, title, detail }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name={icon} tone={tone} />
      <View className="flex-1">
        <Text role="heading" variant="strong" tone={tone === 'danger' ? 'danger' : 'title'}>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  );
}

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

export function AllReportsButton({ targetId }) {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="ghost"
      label={t('moderation.allReports')}
      className="-my-2"
      onPress={() => router.navigate(`/moderation/target/${targetId}`)}
    />
  );
}
