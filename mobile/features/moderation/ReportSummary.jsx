import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { dayAndTime } from '../chat/wording';
import { CardHeading } from './CardHeading';
import { Evidence } from './Evidence';
import { ageText, joinParts, subjectText } from './wording';

const NOTE_LINES_ON_CARD = 4;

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

/**
 * Why, about whom and by whom, then the evidence. `tag` joins the line under the reasons, and
 * `children` go under it. `isWhole` cuts no text, and `omitsSubject` is for a card that names them.
 */
export function ReportSummary({ report, tag, isWhole = false, omitsSubject = false, children }) {
  const { t } = useTranslation();
  const { targetType, reasons, urgent, note, afterEdit, reporter, createdAt } = report;
  const kind = afterEdit ? t('moderation.editedProfile') : t(`reports.targets.${targetType}`);
  return (
    <>
      <CardHeading
        icon={afterEdit ? 'create' : TARGET_ICONS[targetType]}
        tone={urgent ? 'danger' : 'accent'}
        title={reasons.map((reason) => t(`reports.reasons.${reason}`)).join(', ')}
        detail={joinParts(kind, dayAndTime(createdAt), tag)}
      />
      {children}
      {isWhole ? <Fact label={t('moderation.caseNumber')} text={report.caseNumber} /> : null}
      {omitsSubject ? null : <Fact label={t('moderation.subject')} text={subjectText(report)} />}
      {afterEdit ? null : <Fact label={t('moderation.reporter')} text={ageText(reporter)} />}
      {note ? (
        <View className="border-l-2 border-idle pl-3">
          <Text variant="caption">{t('moderation.note')}</Text>
          <Text
            variant="secondary"
            tone="title"
            numberOfLines={isWhole ? undefined : NOTE_LINES_ON_CARD}
          >
            {note}
          </Text>
        </View>
      ) : null}
      <Evidence report={report} isWhole={isWhole} />
    </>
  );
}
