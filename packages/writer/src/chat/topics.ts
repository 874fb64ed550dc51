/** Matches any of these comma-separated phrases as whole words. A star stands for any ending. */
function anyOf(...lines: string[]): RegExp {
  return new RegExp(`\\b(${lines.join(', ').replaceAll(', ', '|').replaceAll('*', '\\w*')})\\b`);
}

/** The first that matches sets the topic, so the more particular ones come first. */
const TOPICS = [
  [
    'pain',
    anyOf(
      'pain*, hurt*, sore*, ach(e|es|ing|y), injur*, tweak*, strain*, sprain*, twinge',
      'pulled (a|my), killing me, bothering, stiff*, numb, dizzy, swollen, tend[oi]n*, blister*',
    ),
  ],
  [
    'time',
    anyOf('shorte[rn], quicker, no time, short on time, in a (rush|hurry), (have|got) \\d+ ?min*'),
  ],
  ['lighter', anyOf('deload*, (lighter|easy|easier) week, week \\d+ (easier|lighter)')],
  [
    'elsewhere',
    anyOf(
      'eat*, diet, food, protein, calorie*, creatine, supplement*, lose (weight|fat)',
      'weight loss, weather, password, subscription, refund',
    ),
  ],
  [
    'balance',
    anyOf(
      'left (and|or|vs|versus|against) right, which (side|arm), imbalance*, uneven',
      '(left|right|weaker|stronger) (side|arm|leg|hand), symmetr*',
    ),
  ],
  [
    'stall',
    anyOf('stall*, stuck, plateau*, weak(est|ness*| point| spot), (work|focus) on, worst, lagging'),
  ],
  ['why', anyOf('why(d|s)?, how come, reason*, explain (the|my|that) (decision|hold|back)')],
  ['effort', anyOf('rpe, effort*, how hard, too (hard|easy|heavy|light), rate (my|a|the)')],
  [
    'bell',
    anyOf(
      'heavier, bigger, (next|new) (bell|kettlebell|kb|weight|size), earn*, increase, upgrade, buy',
      '(mov|go|step|level|siz)* up, (ready for|close to|far from|use|get(?= the)|(move|get|go) (on )?to) (the |a )?\\d+(kg|lb)?, (add|more) weight',
    ),
  ],
  [
    'technique',
    anyOf(
      'how (do|should|to|can) (i |you )?(?!do (this|last|today|yesterday|on|in)\\b)\\w+',
      'technique, form, cue*, tip*, properly, correctly, teach, mistake*, set up, wrong, mean*',
      'what(s| is) an?, is it (bad|ok|okay|normal), muscles?, back (round|arch)*, knees?, elbows?, wrists?, forearms?, heels?, feet, grip, stance, breath*, how (deep|high|low)',
    ),
  ],
  [
    'readiness',
    anyOf(
      'readiness, ready, recover*, sleep*, slept, hrv, resting, tired, fatigue*, exhausted, fresh',
      'overtrain*, (?<!long )should i (rest|skip|take), overdo*, wrecked, drained, knackered, worn out, (good|ok|okay|fine) to (train|go|lift), need (a|to) (rest|break), day off',
    ),
  ],
  [
    'cardio',
    anyOf(
      'cardio, conditioning, runs?, running, ran, jog*, rowed, rowing, rower, erg',
      'bik(e|ed|ing), cycl*, rode, swim*, swam, ski, skiing, sled, pace, km, miles',
    ),
  ],
  [
    'best',
    anyOf(
      'best*, prs?, pbs?, top \\w* ?set, records?, max, 1rm, heaviest, strongest, most (reps|weight|i*)',
    ),
  ],
  [
    'last',
    anyOf(
      '(last|latest|previous|recent) (session|workout|time|training)',
      'did i (last|do (yesterday|today|on)), how (did|was) (i do )?(today|yesterday)',
    ),
  ],
  [
    'program',
    anyOf(
      '(what|which) (week|program*), program* (end|finish)*, (weeks|sessions|workouts) (are |do i have )?(left|to go|remain*), retest, how far (into|through)',
    ),
  ],
  [
    'next',
    anyOf(
      'next, tomorrow, tmrw?, upcoming, coming up, (?<!with the )plan, program*, schedule*, todays, tonight',
      'what(s| is) on, how (much|long) (to )?rest, rest between',
      '(what|which|when|how (many|much|long|heavy))\\b.+\\b(should|do) i, (is|for|on|doing|training) today',
    ),
  ],
  [
    'consistency',
    anyOf(
      'consisten*, often, regular*, streak, miss*, skip*, slack*, lazy, (show|keep)* up, stick*',
      '(per|a) week, how many (days|times), on track, enough',
    ),
  ],
  ['totals', anyOf('how (many|much|long), totals?, volume, tonnage, count, number of, compar*')],
  [
    'progress',
    anyOf(
      'progress*, improv*, stronger, better, trend*, going, doing, gains?, hows',
      'how (is|are|am|was|were|has|have|did), summar*, review, recap',
    ),
  ],
  ['greeting', anyOf('hi, hello, hey, thanks?, cheers, help, what can (you|i)')],
] as const;

export type Topic = (typeof TOPICS)[number][0];

export function topicOf(text: string): Topic | undefined {
  return TOPICS.find(([, pattern]) => pattern.test(text))?.[0];
}
