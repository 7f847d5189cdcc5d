import { createInstance } from 'i18next';
import { englishResources } from './resources';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: englishResources },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so escaping would show entities to the user.
  interpolation: { escapeValue: false },
});
