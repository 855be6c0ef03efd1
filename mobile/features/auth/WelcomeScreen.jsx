import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CentredText } from '../../components/CentredText';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { LanguageSwitch } from '../about/LanguageSwitch';
import { useAbout } from '../../hooks/useAbout';
import { useSession } from '../session/useSession';
import { WelcomeArt } from './WelcomeArt';

const NOTICE_TONES = { expired: 'warning', underAge: 'danger', deleted: 'success' };

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { minAge } = useAbout();
  const { signOutNotice, dismissSignOutNotice } = useSession();

  function open(route) {
    router.navigate(route);
    dismissSignOutNotice();
  }

  return (
    <Screen scroll width="narrow">
      <View className="items-end pt-2">
        <LanguageSwitch />
      </View>
      {signOutNotice ? (
        <Notice
          tone={NOTICE_TONES[signOutNotice]}
          title={t(`account.signOutNotice.${signOutNotice}.title`, { minAge })}
          message={t(`account.signOutNotice.${signOutNotice}.message`)}
        />
      ) : null}
      <WelcomeArt />
      <Card flush className="gap-3 p-6">
        <View className="mb-2 items-center gap-2">
          <Wordmark />
          <CentredText capped variant="strong">
            {t('account.welcome.tagline')}
          </CentredText>
          <CentredText variant="secondary">{t('account.welcome.pitch')}</CentredText>
        </View>
        <Button label={t('account.signIn.title')} onPress={() => open('/sign-in')} />
        <Button
          variant="secondary"
          label={t('account.signUp.title')}
          onPress={() => open('/sign-up')}
        />
        <Text variant="caption" className="text-center">
          {t('account.welcome.minAge', { minAge })}
        </Text>
      </Card>
    </Screen>
  );
}
