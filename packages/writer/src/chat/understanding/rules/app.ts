import type { TopicRule } from './rule.ts';

export const APP_RULES: TopicRule[] = [
  { topic: 'misunderstood', loose: ['misunderstood -lift -span'] },
  { topic: 'abilities', loose: ['abilities -lift -measure -span -session'] },
  { topic: 'export', loose: ['export'] },
  { topic: 'import', loose: ['import'], covers: 'export' },
  { topic: 'groups', loose: ['groups'], covers: 'other_people compare' },
  { topic: 'offline', loose: ['offline'] },
  { topic: 'camera', loose: ['camera'], covers: 'past why too_hard technique missed skip' },
  {
    topic: 'devices',
    loose: ['device -signal', 'device how_to|can|should'],
    covers: 'offline heart_rate sleep hrv why',
  },
  { topic: 'units', loose: ['switch|how_to|can|units|instead_of kg|lb|km|mi|units -lift -bell'] },
  {
    topic: 'editing',
    loose: ['edit -lift', 'edit log|sets|reps|past|session|weight|bell'],
    covers: 'past technique instead_of sport effort sleep',
  },
  { topic: 'own_lifts', strict: ['create overall|lifting|session'] },
  { topic: 'my_bells', strict: ['how_to log bell|weight|heavier -past'], covers: 'buy' },
  {
    topic: 'logging',
    loose: [
      'forgot log',
      'log how_to|can -raised -best',
      'log how_to sport|session|sets|sleep|past',
      'log it -raised -best -open_question',
    ],
    covers: 'other_sport',
  },
];
