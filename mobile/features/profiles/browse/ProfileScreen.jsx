import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { BackHeader } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ErrorView, GoneView, LoadingView } from '../../../components/StateViews';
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
    if (profile === null) {
      return (
        <GoneView
          icon="person-outline"
          title={t('profiles.unavailable')}
          message={t('profiles.unavailableHint')}
        />
      );
    }
    if (!profile) return error ? <ErrorView error={error} onRetry={reload} /> : <LoadingView />;
    return (
      <>
        {error && !isWhole ? (
          <Notice tone="warning" message={errorText(error)}>
            <Button compact variant="secondary" label={t('common.retry')} onPress={reload} />
          </Notice>
        ) : null}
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
