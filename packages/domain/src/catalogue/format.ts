/** How a lift's sets are laid out in time. Without one, a rest follows each round. */
export type Format =
  /** A set starts each minute. A one-sided lift takes a minute for each side. */
  | { kind: 'on_the_minute' }
  /** A round is sets of 1, 2, 3 and so on, up to the target's reps. */
  | { kind: 'rep_ladder' }
  /** Each set has `workS` seconds, and the rest follows by the clock. */
  | { kind: 'intervals'; workS: number }
  /** One set of as many reps as possible, with both sides counted together. */
  | { kind: 'max_reps'; seconds: number };

export const ON_THE_MINUTE: Format = { kind: 'on_the_minute' };
export const REP_LADDER: Format = { kind: 'rep_ladder' };
