import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { MissingView, RetryNotice } from '../../../components/StateViews';
import { useProfile } from '../../../hooks/useRecords';
import { afterPaint } from '../../../services/afterPaint';
import { errorText } from '../../../services/errorText';
import { SafetyActions } from '../../reports/SafetyActions';
import { LatestPosts } from './LatestPosts';
import { MessageAction } from './MessageAction';
import { ProfileSummary } from './ProfileSummary';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { profile, isWhole, error, reload } = useProfile(id);
  // The first frame has only the photo and the name, so that the tap is answered sooner.
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => afterPaint(() => setDrawn(true)), []);

  function content() {
    if (!profile) {
      return (
        <MissingView
          isGone={profile === null}
          error={error}
          onRetry={reload}
          icon="person-outline"
          title={t('profiles.unavailable')}
          message={t('profiles.unavailableHint')}
        />
      );
    }
    return (
      <>
        {error && !isWhole ? <RetryNotice message={errorText(error)} onRetry={reload} /> : null}
        <ProfileSummary profile={profile} isBrief={!isDrawn}>
          {isDrawn ? <SafetyActions member={profile} /> : null}
        </ProfileSummary>
        {isDrawn ? <LatestPosts memberId={id} /> : null}
      </>
    );
  }

  return (
    <Screen
      scroll
      width="narrow"
      header={<BackHeader title={t('profiles.title')} />}
      footer={profile && isDrawn ? <MessageAction profile={profile} /> : null}
    >
      {content()}
    </Screen>
  );
}
