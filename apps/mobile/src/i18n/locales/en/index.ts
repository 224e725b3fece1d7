import assistant from './assistant.json';
import calendar from './calendar.json';
import capture from './capture.json';
import cloud from './cloud.json';
import common from './common.json';
import consent from './consent.json';
import deleteAccount from './deleteAccount.json';
import detail from './detail.json';
import errors from './errors.json';
import formats from './formats.json';
import launch from './launch.json';
import library from './library.json';
import media from './media.json';
import notices from './notices.json';
import picker from './picker.json';
import recovery from './recovery.json';
import settings from './settings.json';
import signIn from './signIn.json';
import states from './states.json';
import subscription from './subscription.json';
import tabs from './tabs.json';
import transfers from './transfers.json';

export const en = {
  assistant,
  calendar,
  capture,
  cloud,
  common,
  consent,
  deleteAccount,
  detail,
  errors,
  formats,
  launch,
  library,
  media,
  notices,
  picker,
  recovery,
  settings,
  signIn,
  states,
  subscription,
  tabs,
  transfers,
};
