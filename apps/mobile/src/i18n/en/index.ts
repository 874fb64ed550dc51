import { account } from './account';
import { app } from './app';
import { camera } from './camera';
import { cardio } from './cardio';
import { chat } from './chat';
import { coach } from './coach';
import { common } from './common';
import { figure } from './figure';
import { formats } from './formats';
import { forms } from './forms';
import { groups } from './groups';
import { guide } from './guide';
import { handsFree } from './handsFree';
import { history } from './history';
import { home } from './home';
import { importing } from './importing';
import { lessons } from './lessons';
import { lift } from './lift';
import { monitor } from './monitor';
import { notes } from './notes';
import { offers } from './offers';
import { onboarding } from './onboarding';
import { ownLifts } from './ownLifts';
import { paywall } from './paywall';
import { plan } from './plan';
import { profile } from './profile';
import { programs } from './programs';
import { progress } from './progress';
import { readiness } from './readiness';
import { reminders } from './reminders';
import { routines } from './routines';
import { session } from './session';
import { sets } from './sets';
import { summary } from './summary';
import { video } from './video';
import { warmUp } from './warmUp';

export const en = {
  account,
  app,
  camera,
  cardio,
  chat,
  coach,
  common,
  figure,
  formats,
  forms,
  groups,
  guide,
  handsFree,
  history,
  home,
  importing,
  lessons,
  lift,
  monitor,
  notes,
  offers,
  onboarding,
  ownLifts,
  paywall,
  plan,
  profile,
  programs,
  progress,
  readiness,
  reminders,
  routines,
  session,
  sets,
  summary,
  video,
  warmUp,
};
