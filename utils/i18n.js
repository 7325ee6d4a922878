import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { use as withPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../locales/en.json';
import fr from '../locales/fr.json';
import { village } from '../rules/village';

const resources = { en: { translation: en }, fr: { translation: fr } };

/** The first of the phone's languages that the app knows, or else English. */
export const languageAmong = (locales) =>
  locales.find(({ languageCode }) => languageCode in resources)?.languageCode ?? 'en';

export function speakPhonesLanguage() {
  return withPlugin(initReactI18next).init({
    resources,
    lng: languageAmong(getLocales()),
    initAsync: false,
    interpolation: { escapeValue: false, defaultVariables: { village: village.name } },
  });
}
