// The English source strings, one file per namespace.
import about from './about.json';
import azkar from './azkar.json';
import common from './common.json';
import home from './home.json';
import lock from './lock.json';
import mushaf from './mushaf.json';
import paywall from './paywall.json';
import progress from './progress.json';
import reader from './reader.json';
import rules from './rules.json';
import settings from './settings.json';
import setup from './setup.json';
import shield from './shield.json';

export const en = {
  about,
  azkar,
  common,
  home,
  lock,
  mushaf,
  paywall,
  progress,
  reader,
  rules,
  settings,
  setup,
  shield,
};
