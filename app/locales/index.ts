import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import activity from './en/activity.json';
import auth from './en/auth.json';
import common from './en/common.json';
import display from './en/display.json';
import errors from './en/errors.json';
import floor from './en/floor.json';
import manage from './en/manage.json';
import navigation from './en/navigation.json';
import rep from './en/rep.json';
import reports from './en/reports.json';
import roster from './en/roster.json';

const en = { common, errors, auth, account, navigation, rep, floor, activity, display, manage, roster, reports };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export { i18n };

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});
