import {
  BASELINE_DAYS,
  EFFORT_TO_ADD,
  EFFORT_TO_QUALIFY,
  MAXIMAL_EFFORT,
  NEUTRAL_SCORE,
  READINESS_TO_ADD,
  REST_STEP_S,
  SESSIONS_TO_EARN_BELL,
  SHORT_PERCENT,
  spellCount,
  USUAL_SLEEP_HOURS,
  WEEKLY_TARGET,
} from '@rung/domain';
import type { FixedTopic } from './outline.ts';

export const HOW_TO_ADD = `A lift moves up when you do every rep at effort ${EFFORT_TO_ADD} or less, unless your readiness is under ${READINESS_TO_ADD}.`;
export const HOW_TO_BACK_OFF = `It backs off when you do under ${SHORT_PERCENT}% of the reps, or keep reaching effort ${MAXIMAL_EFFORT}.`;
export const HOW_TO_EARN_A_BELL = `A heavier bell is earned by ${spellCount(SESSIONS_TO_EARN_BELL)} sessions in a row at a lift’s top reps and rounds, at effort ${EFFORT_TO_QUALIFY} or less.`;
export const HOW_CONDITIONING_COUNTS =
  'Conditioning load is minutes times the heart rate zone. Without a monitor, half your effort stands for the zone. Cardio, swings and complexes all count.';
export const HOW_THE_TARGET_IS_SET = `The target is ${Math.round((WEEKLY_TARGET.growth - 1) * 100)}% above the mean of your last ${spellCount(WEEKLY_TARGET.weeks)} weeks, with no rise after a tired week, and is never under ${WEEKLY_TARGET.least}.`;

export const TERM_TOPICS = {
  about_effort: {
    uses: ['measure'],
    question: 'What does effort mean?',
    paragraphs: [
      'Effort, or RPE, says how hard a set was. At 10 you had nothing left, at 9 one more rep, at 8 two and at 7 three. At 6 or less the set was easy.',
      `Rate it as it felt, since your targets follow from it. ${HOW_TO_ADD}`,
    ],
  },
  about_progression: {
    question: 'How does progression work?',
    paragraphs: [
      `Each lift climbs its own ladder: more reps, then more rounds, then ${REST_STEP_S} s less rest. After every session I add a step, hold or back off.`,
      `${HOW_TO_ADD} ${HOW_TO_BACK_OFF} Otherwise it holds.`,
      `${HOW_TO_EARN_A_BELL} The new bell starts at the foot of the ladder, with fewer reps, so that the jump is safe.`,
    ],
  },
  about_readiness: {
    uses: ['measure'],
    question: 'How is readiness calculated?',
    paragraphs: [
      `Readiness starts at ${NEUTRAL_SCORE}, which is normal for you. It rises with more than ${USUAL_SLEEP_HOURS} hours of sleep, and with a higher heart rate variability or a lower resting heart rate than in your last ${BASELINE_DAYS} days. It falls with the opposite, and after a very hard session.`,
      `Under ${READINESS_TO_ADD}, no target goes up. A signal that is missing counts for nothing either way.`,
    ],
    action: { kind: 'readiness' },
  },
  about_hrv: {
    uses: ['measure'],
    question: 'What does HRV mean?',
    paragraphs: [
      'Heart rate variability, or HRV, is how much the time between heartbeats varies. Resting heart rate is your pulse at full rest. A higher HRV and a lower pulse than usual both mean that you have recovered well.',
      `They differ widely between people, so your readiness compares them only with your own last ${BASELINE_DAYS} days.`,
    ],
    action: { kind: 'readiness' },
  },

  about_volume: {
    uses: ['measure'],
    question: 'What does volume mean?',
    paragraphs: [
      'Volume is reps times load, added up over all your sets. Bodyweight lifts, holds and carries add none. It often dips when you take a heavier bell, because the reps start low again.',
    ],
    action: { kind: 'progress' },
  },
  about_conditioning: {
    question: 'What does conditioning load mean?',
    paragraphs: [HOW_CONDITIONING_COUNTS, HOW_THE_TARGET_IS_SET],
    action: { kind: 'progress' },
  },
  about_complex: {
    question: 'What is a complex?',
    paragraphs: [
      'A complex is several lifts done as one set, without putting the bell down. It runs as timed rounds, and you log the reps of each movement afterwards. Its weakest movement decides whether it moves up.',
      'Start slower than you could, breathe with every rep, and use the rack to rest.',
    ],
  },
  about_formats: {
    question: 'What does on the minute mean?',
    paragraphs: [
      'On the minute, or EMOM, starts a set each minute, and you rest for what is left of it. Intervals give each set a fixed time on and off. A rep ladder is sets of 1, 2, 3 and so on. AMRAP is as many reps as possible in a set time.',
      'They all train density, which is more work in less time.',
    ],
  },
  about_positions: {
    question: 'What does rack position mean?',
    paragraphs: [
      'In the rack, your fist is at the collarbone, your wrist straight and your elbow at your ribs, with the bell on the outside of the forearm. In the lockout, your arm is straight and still beside your ear.',
      'Ballistics are the fast lifts, such as swings, cleans and snatches. Grinds are the slow ones, such as presses and squats. Hardstyle means crisp reps with full tension, where sport style stays loose for long sets.',
    ],
  },
  about_variations: {
    question: 'What does slow lowering mean?',
    paragraphs: [
      'A pause, a slow lowering and a dead stop each make a lift harder with the same bell. With a pause, you hold still partway through each rep. With slow lowering, you take several seconds on the way down. From a dead stop, you park the bell after every rep.',
      'Some programs ask for them, and I offer one when a lift tops its ladder and you have no heavier bell. The session shows the cue for each.',
    ],
  },
  about_sets: {
    question: 'What does 3 × 8 mean?',
    paragraphs: [
      '3 × 8 is 3 rounds of 8 reps, with a rest after each round. A round is one set, or in a one-sided lift a set on each side, so there the reps are for each side.',
    ],
  },
} satisfies Record<string, FixedTopic>;
