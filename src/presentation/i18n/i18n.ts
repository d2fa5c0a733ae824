// Hermes has no Intl.PluralRules, which i18next needs for Slovak plurals.
import 'intl-pluralrules';

import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../../domain/models/language';
import { LIMITS } from '../../domain/models/limits';
import { NAMESPACES } from './namespaces';

const collectResources = (language: Language): ResourceLanguage =>
  Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, messages]) => [
      name,
      messages[language],
    ]),
  );

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'sk',
  defaultNS: 'common',
  resources: { sk: collectResources('sk'), en: collectResources('en') },
  initAsync: false,
  // React renders strings as text. Any message may name a key of LIMITS.
  interpolation: { escapeValue: false, defaultVariables: LIMITS },
});

export const getLanguage = (): Language =>
  i18n.language === 'en' ? 'en' : 'sk';
