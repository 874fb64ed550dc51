import {
  BLANK_PROFILE,
  isWithin,
  KNOWN_LIFTS,
  LIMITS,
  type KnownBells,
  type Profile,
} from '@rung/domain';

const PAGES = ['level', 'goal', 'weekdays', 'bells', 'knownBells', 'recovery', 'plan'] as const;
export type OnboardingPage = (typeof PAGES)[number];

export type Answers = Partial<Profile>;

/** A beginner is not asked what they can lift. */
export function pagesFor({ level = 'new' }: Answers): OnboardingPage[] {
  return PAGES.filter(page => page !== 'knownBells' || level !== 'new');
}

export function isAnswered(
  page: OnboardingPage,
  { level, goal, weekdays = [], bellsKg = [] }: Answers,
): boolean {
  return {
    level: level !== undefined,
    goal: goal !== undefined,
    weekdays: isWithin(weekdays.length, LIMITS.weekdays),
    bells: bellsKg.length > 0,
    knownBells: true,
    recovery: true,
    plan: true,
  }[page];
}

/** Leaves out what the user said they can lift, if they have since gone back and changed their level or bells. */
export function profileOf(answers: Answers): Profile {
  const profile = { ...BLANK_PROFILE, ...answers };
  const knownBellsKg: KnownBells = {};
  for (const lift of profile.level === 'new' ? [] : KNOWN_LIFTS) {
    const kg = profile.knownBellsKg[lift];
    if (kg !== undefined && profile.bellsKg.includes(kg)) knownBellsKg[lift] = kg;
  }
  return { ...profile, knownBellsKg };
}
