import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { chooseLanguage, LANGUAGES } from '../../services/i18n';

/** Each language is named in itself, so that it can be found from the other. */
export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.language')}
      className="flex-row flex-wrap gap-x-2"
    >
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={t('settings.languageName', { lng: language })}
          selected={language === i18n.language}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </View>
  );
}
