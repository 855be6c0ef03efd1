import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SettingsGroup, SettingsRow } from '../../components/SettingsRow';
import { HelpRow } from '../about/HelpRow';
import { PushRow } from '../push/PushRow';
import { ConfirmEmailHint } from '../session/ConfirmEmailHint';
import { ModerationNotices } from '../session/ModerationNotices';
import { useFreshMe } from '../session/useFreshMe';
import { MyProfileCard } from './MyProfileCard';
import { BreakRow, LanguageRow, LegalRows, ReadReceiptsRow, SignOutRow } from './SettingRows';

export function MyScreen() {
  const { t } = useTranslation();
  const me = useFreshMe();
  if (!me) return null;

  return (
    <Screen scroll header={<TabHeader title={t('common.tabs.my')} />}>
      <ModerationNotices />
      <MyProfileCard me={me} />
      <SettingsRow
        icon="diamond-outline"
        label={t('settings.points')}
        value={t('settings.balance', { count: me.pointBalance })}
        onPress={() => router.navigate('/shop')}
      />
      <ConfirmEmailHint />
      {me.role === 'moderator' ? (
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('moderation.title')}
          onPress={() => router.navigate('/moderation')}
        />
      ) : null}
      <SettingsGroup title={t('settings.groups.chat')}>
        <ReadReceiptsRow />
        <PushRow />
        <BreakRow />
        <SettingsRow
          icon="ban-outline"
          label={t('settings.blocked')}
          onPress={() => router.navigate('/settings/blocked')}
        />
        <SettingsRow
          icon="flag-outline"
          label={t('reports.mine.title')}
          onPress={() => router.navigate('/settings/reports')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.general')}>
        <LanguageRow />
        <SettingsRow
          icon="mail-outline"
          label={t('account.email')}
          detail={me.email}
          onPress={() => router.navigate('/settings/email')}
        />
        <SettingsRow
          icon="key-outline"
          label={t('settings.password.title')}
          onPress={() => router.navigate('/settings/password')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.legal')}>
        <HelpRow />
        <LegalRows />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.account')}>
        <SignOutRow />
        <SettingsRow
          destructive
          icon="trash-outline"
          label={t('deletion.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </SettingsGroup>
    </Screen>
  );
}
