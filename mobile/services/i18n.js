import dayjs from 'dayjs';
import koreanDates from 'dayjs/locale/ko';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { TRANSLATIONS } from '../assets/locales';
import { isolate } from './memberText';
import { setPageLanguage } from './pageLanguage';
import { preference } from './storage';

const chosenLanguage = preference('language');

export const LANGUAGES = ['en', 'ko'];

function deviceLanguage() {
  const preferred = getLocales().map(({ languageCode }) => languageCode);
  return preferred.find((code) => LANGUAGES.includes(code)) ?? 'en';
}

function resourcesFor(language) {
  const features = Object.entries(TRANSLATIONS).map(([name, pair]) => [name, pair[language]]);
  return { translation: Object.fromEntries(features) };
}

/** A key starts with its file's name: `t('common.retry')`. Views use `useTranslation()`. */
export const i18n = createInstance();

dayjs.extend(localizedFormat);
// By name, because the web build drops an import that is there only for its side effect.
dayjs.locale(koreanDates, null, true);
i18n.on('languageChanged', (language) => dayjs.locale(language));
i18n.on('languageChanged', setPageLanguage);

i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, resourcesFor(language)])),
  initAsync: false,
  // Values may be members' text. It is never drawn as markup, but it could reorder the sentence.
  interpolation: { escapeValue: true, escape: isolate },
});

/** Until a member chooses, the app follows the device. */
export async function restoreLanguage() {
  const language = await chosenLanguage.read();
  if (LANGUAGES.includes(language)) await i18n.changeLanguage(language);
}

export async function chooseLanguage(language) {
  await i18n.changeLanguage(language);
  await chosenLanguage.write(language);
}
