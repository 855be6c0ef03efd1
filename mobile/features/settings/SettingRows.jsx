import { useTranslation } from 'react-i18next';
import { showActionMenu } from '../../components/overlays/ActionMenu';
import { SettingsRow, SwitchRow } from '../../components/SettingsRow';
import { chooseLanguage, LANGUAGES } from '../../services/i18n';
import { LEGAL_PAGES, openLegalPage } from '../about/legalPages';
import { countUnsentMessages } from '../chat/chatSession';
import { askAndSignOut } from '../session/askAndSignOut';
import { useSetting } from '../session/useSetting';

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

export function BreakRow() {
  const { t } = useTranslation();
  const [isOn, change] = useSetting('paused');
  return (
    <SwitchRow
      icon="cafe-outline"
      label={t('settings.break.label')}
      detail={isOn ? t('settings.break.on') : t('settings.break.off')}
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

  function leave() {
    const count = countUnsentMessages();
    askAndSignOut({
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message'),
      destructive: count > 0,
    });
  }

  return <SettingsRow icon="log-out-outline" label={t('settings.signOut.label')} onPress={leave} />;
}
