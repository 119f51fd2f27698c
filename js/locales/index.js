import {initReactI18next} from 'react-i18next';
import i18next from 'i18next';
import {en} from './en';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}},
  // React Native renders strings as text, and the article renderer escapes its own.
  interpolation: {escapeValue: false},
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) => console.error(`Missing translation for key "${key}"`),
});
