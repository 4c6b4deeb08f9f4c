import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names like "AT&T".
  interpolation: { escapeValue: false },
});

export default i18n;
