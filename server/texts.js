import { createInstance } from 'i18next';
import en from '../locales/en.json' with { type: 'json' };
import fr from '../locales/fr.json' with { type: 'json' };
import { village } from '../rules/village.js';

export const LANGUAGES = ['en', 'fr'];

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  fallbackLng: village.language,
  interpolation: { escapeValue: false, defaultVariables: { village: village.name } },
});

/** The app's own texts, for what the server writes to people: pushes, pages and exports. */
export const textsIn = (language = village.language) => i18n.getFixedT(language);
