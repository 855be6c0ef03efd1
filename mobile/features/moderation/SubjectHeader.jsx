import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { earlierDecisionsText, joinParts, stateText, subjectText } from './wording';

const FRAME = 'flex-row items-center gap-3 border-b border-line bg-field/50 px-4 py-3';

/** Whom a case is about, and their record. With `isLink` it opens all their cases and decisions. */
export function SubjectHeader({ report, isLink }) {
  const { t } = useTranslation();
  const { subject, subjectState } = report;
  const state = stateText(subjectState);
  const record = joinParts(
    t('moderation.summary.open', { count: subjectState.openCases }),
    earlierDecisionsText(subjectState),
  );
  const lines = (
    <View className="flex-1">
      <Text variant="strong">{subjectText(report)}</Text>
      {state ? (
        <Text variant="label" tone="danger">
          {state}
        </Text>
      ) : null}
      <Text variant="secondary">{record}</Text>
    </View>
  );
  if (!isLink) return <View className={FRAME}>{lines}</View>;
  return (
    <Touchable
      label={joinParts(subjectText(report), state, record)}
      className={FRAME}
      onPress={() => router.navigate(`/moderation/member/${subject.id}`)}
    >
      {lines}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
