import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as accounts from './accounts';
import * as activity from './activity';
import * as analytics from './analytics';
import * as broadcasts from './broadcasts';
import * as catalogue from './catalogue';
import * as common from './common';
import * as counter from './counter';
import * as errors from './errors';
import * as home from './home';
import * as inbox from './inbox';
import * as members from './members';
import * as orders from './orders';
import * as printing from './printing';
import * as scan from './scan';
import * as staff from './staff';
import * as texts from './texts';
import * as wechat from './wechat';

const subjects = {
  accounts,
  activity,
  analytics,
  broadcasts,
  catalogue,
  common,
  counter,
  errors,
  home,
  inbox,
  members,
  orders,
  printing,
  scan,
  staff,
  texts,
  wechat,
};

export type Language = 'en' | 'zh';
type Wording = { [S in keyof typeof subjects]: (typeof subjects)[S]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Wording };
  }
}

const wordingIn = (language: Language) => ({
  translation: Object.fromEntries(
    Object.entries(subjects).map(([subject, wording]) => [subject, wording[language]]),
  ),
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: wordingIn('en'), zh: wordingIn('zh') },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React escapes what it shows, and a customer's name must never be read as a key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
