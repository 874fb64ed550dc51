import type { TopicRule } from './rule.ts';

export const LIFT_RULES: TopicRule[] = [
  {
    topic: 'difference',
    loose: ['lifts differ -span -measure'],
    strict: ['lifts compare|or|harder|instead_of -span -my -measure'],
    covers: 'why best progress purpose muscle technique goal',
  },
  {
    topic: 'purpose',
    loose: ['lift muscle|purpose question|work|good'],
    strict: ['lift work what -measure', 'lift why -my -it -span -measure -body'],
    covers: 'most program schedule',
  },
  {
    topic: 'lifts_for_area',
    loose: ['muscle|body which_lift|overall|best|purpose|work|will|advice -lift -statement'],
    covers: 'weakness goal',
  },
  {
    topic: 'technique',
    loose: ['technique|body lift -lifts'],
    strict: ['technique -span'],
    covers: 'why best most progress weakness too_hard effort lowered muscle pace',
  },
  { topic: 'technique', strict: ['lift how_to|define|advice -span -measure'] },
  { topic: 'purpose', strict: ['lift what -my -it -span -measure -summary -also -should'] },
  { topic: 'what_to_work_on', loose: ['weakness'], covers: 'past most least too_hard' },
  { topic: 'what_to_work_on', strict: ['focus should', 'progress how_to|advice|should'] },
];
