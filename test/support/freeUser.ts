import { finishEarly, launchIntoSession, logRounds, tap } from './app';

export const TRIAL = 'Start 7-day free trial';

export async function finishSquats() {
  await logRounds(2);
  await finishEarly();
}

export async function trainAgain() {
  await tap('Start it now', 'I’m warm');
  await finishSquats();
}

/** Ends on the Summary that takes the last one. */
export async function exhaustFreeReads() {
  await launchIntoSession();
  await finishSquats();
  await tap('Done');
  await trainAgain();
}
