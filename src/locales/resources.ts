import account from './en/account.json';
import breaches from './en/breaches.json';
import checkup from './en/checkup.json';
import common from './en/common.json';
import errors from './en/errors.json';
import firmCheck from './en/firmCheck.json';
import home from './en/home.json';
import household from './en/household.json';
import messageCheck from './en/messageCheck.json';
import plan from './en/plan.json';
import profiles from './en/profiles.json';
import scamHelp from './en/scamHelp.json';
import settings from './en/settings.json';
import shared from './en/shared.json';
import tools from './en/tools.json';
import watch from './en/watch.json';

/** One i18next namespace for each area of the app. */
export const englishResources = {
  account,
  breaches,
  checkup,
  common,
  errors,
  firmCheck,
  home,
  household,
  messageCheck,
  plan,
  profiles,
  scamHelp,
  settings,
  shared,
  tools,
  watch,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}
