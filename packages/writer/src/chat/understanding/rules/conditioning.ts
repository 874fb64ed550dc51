import { loose, strict } from './rule.ts';

export const CONDITIONING_RULES = [
  strict('cardio_advice', 'other_sport also'),
  strict('conditioning_target', 'conditioning_load|cardio on_track'),
  loose(
    'conditioning_target',
    'conditioning_load|sport target|my_goal -program -heart_rate -switch',
  ),
  strict(
    'conditioning_target',
    'conditioning_load|cardio should|remaining how_many|when|more -past',
  ),
  strict('conditioning_target', 'conditioning_load|cardio enough'),
  strict(
    'conditioning_target',
    'conditioning_load -earlier -spans -compare -progress -program -program_name -most -average -stretch -best',
  ),
  strict('conditioning_target', 'target per_week|this_week -lift -weight -reps -sessions'),
  strict('next_session', 'one_day future|today or cardio -should -can -past'),
  loose('cardio_advice', 'sport future -schedule -what'),
  loose('cardio_advice', 'other_sport sport|how_many'),
  loose(
    'cardio_advice',
    'sport|other_sport should|can|affect|advice -past -program -how_many -mine',
  ),
  loose('cardio_advice', 'sport how_to|how_often|how_many should|how_to'),
];
