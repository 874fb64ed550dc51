import { loose, strict } from './rule.ts';

/** These ask for the user's own figure, and not for what a term means. */
const OWN = '-mine -past -span -average -progress -most -least -best';

export const TERM_RULES = [
  loose('about_variations', 'variation define|why|what|how_to -past -best'),
  strict('retest_result', 'retest past|progress|latest -will -next'),
  loose('retest', 'retest -lift -estimate'),
  strict('about_effort', `effort define|what|how_to|should|work|differ -lift -session ${OWN}`),
  loose('about_effort', 'effort define|how_to -past'),
  strict('about_effort', 'effort should -sport -past -lift -today'),
  loose('about_effort', 'effort number|which -past -lift -span -which_lift -average'),
  strict(
    'about_effort',
    'effort -lift -session -my -past -span -average -progress -most -least -how_many -how -raised -lowered -heavier -it',
  ),
  strict('about_hrv', `hrv|resting_heart_rate define|what|purpose ${OWN}`),
  loose('about_readiness', 'readiness define|work|affect -today -mine -number -past -session'),
  strict('about_readiness', `readiness what -now -should -good ${OWN}`),
  loose('about_recovery', 'readiness|hrv|sleep how_to|advice -today -past'),
  strict('zones', 'zones past|span|time|how_many -should'),
  strict('about_zones', 'which cardio should -how_many'),
  loose('about_zones', 'zones'),
  strict('about_zones', 'heart_rate should|target'),
  strict('about_zones', 'heart_rate best -past -span -sport'),
  strict('about_volume', `volume define|what -how_many -lift ${OWN}`),
  strict('about_conditioning', 'conditioning_load define -program -program_name'),
  strict(
    'about_conditioning',
    `conditioning_load what|work -target -my_goal -program -should ${OWN}`,
  ),
  loose('about_complex', 'complex define|what|how_to|work -past -lift -span -best'),
  loose('about_formats', 'emom -program -past'),
  loose('about_progression', 'progression|ladder define|work|what|how -lift -mine -past -span'),
  loose('about_progression', 'progression -lift -mine -past -span -it'),
  strict('about_progression', 'define|differ lowered|held|raised -why -past -lift -span -measure'),
  strict('about_progression', 'how decision -past -lift -span -measure -progress'),
  strict('about_positions', 'position -lift -my -how_to'),
  strict('about_sets', 'define|differ sets|reps|number -lift -span'),
];
