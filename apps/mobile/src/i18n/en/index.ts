import { account } from './account';
import { app } from './app';
import { cardio } from './cardio';
import { common } from './common';
import { figure } from './figure';
import { forms } from './forms';
import { guide } from './guide';
import { history } from './history';
import { home } from './home';
import { lift } from './lift';
import { monitor } from './monitor';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { programs } from './programs';
import { progress } from './progress';
import { readiness } from './readiness';
import { session } from './session';
import { sets } from './sets';
import { summary } from './summary';

export const en = {
  account,
  app,
  cardio,
  common,
  figure,
  forms,
  guide,
  history,
  home,
  lift,
  monitor,
  onboarding,
  profile,
  programs,
  progress,
  readiness,
  session,
  sets,
  summary,
};
