import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BareScreen } from '../../components/BareScreen';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ErrorView, LoadingView } from '../../components/StateViews';
import { Wordmark } from '../../components/Wordmark';
import { confirmSignOut } from './askAndSignOut';

/** Stands in for every route until a kept sign-in has been resumed. Takes what `useResume` gives. */
export function ResumeScreen({ error, retry, giveUp }) {
  const { t } = useTranslation();

  async function leave() {
    if (await confirmSignOut({ message: t('account.keep.signOutMessage') })) await giveUp();
  }

  if (!error) {
    return (
      <BareScreen>
        <View className="grow items-center justify-center">
          <Wordmark />
          <LoadingView compact />
        </View>
      </BareScreen>
    );
  }
  return (
    <BareScreen>
      <View className="min-h-16 justify-center px-4">
        <Wordmark compact />
      </View>
      <OfflineBanner />
      <ErrorView error={error} onRetry={retry} />
      <Button
        variant="ghost"
        label={t('settings.signOut.label')}
        className="mb-4 self-center"
        onPress={leave}
      />
    </BareScreen>
  );
}
