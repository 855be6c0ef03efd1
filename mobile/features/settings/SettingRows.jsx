import { useTranslation } from 'react-i18next';
import { showActionMenu } from '../../components/overlays/ActionMenu';
import { confirm } from '../../components/overlays/Dialog';
import { SettingsRow, SwitchRow } from '../../components/SettingsRow';
import { chooseLanguage, LANGUAGES } from '../../services/i18n';
import { LEGAL_PAGES, openLegalPage } from '../about/legalPages';
import { countUnsentMessages } from '../chat/chatSession';
import { useSession } from '../session/useSession';
import { useSetting } from './useSetting';

export function ReadReceiptsRow() {
  const { t } = useTranslation();
  const [isOn, change] = useSetting('readReceiptsOn');
  return (
    <SwitchRow
      icon="checkmark-done-outline"
      label={t('settings.readReceipts')}
      detail={t('settings.readReceiptsDetail')}
      value={isOn}
      onValueChange={change}
    />
  );
}

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const actions = LANGUAGES.map((language) => ({
    label: t('settings.languageName', { lng: language }),
    icon: language === i18n.language ? 'radio-button-on' : 'radio-button-off',
    onPress: () => chooseLanguage(language),
  }));
  return (
    <SettingsRow
      icon="language-outline"
      label={t('settings.language')}
      value={t('settings.languageName')}
      onPress={() => showActionMenu({ title: t('settings.language'), actions })}
    />
  );
}

export function LegalRows() {
  const { t } = useTranslation();
  return LEGAL_PAGES.map(({ name, icon }) => (
    <SettingsRow
      key={name}
      role="link"
      icon={icon}
      label={t(`settings.legal.${name}`)}
      onPress={() => openLegalPage(name)}
    />
  ));
}

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSession((session) => session.signOut);
  const label = t('settings.signOut.label');

  async function askAndSignOut() {
    const count = countUnsentMessages();
    const isSure = await confirm({
      icon: 'log-out-outline',
      title: t('settings.signOut.title'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message'),
      destructive: count > 0,
      confirmLabel: label,
    });
    if (isSure) signOut();
  }

  return <SettingsRow icon="log-out-outline" label={label} onPress={askAndSignOut} />;
}
