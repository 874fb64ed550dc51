import { logbookFrom, respond, trainingFrom, understand } from '@rung/writer';
import { START } from '../../__tests__/builders.ts';

export { sessionOn } from '../../__tests__/builders.ts';

/** A Friday, and one of the user's days. */
export const TODAY = '2027-01-08';

export function trainingOf(later = [], days = []) {
  const entries = [...START, ...later];
  return { ...trainingFrom(entries, days, TODAY), logbook: logbookFrom(entries, days) };
}

/** Each answer of a thread, with what its question was taken to mean. */
export async function askAll(training, questions) {
  const answers = [];
  let last = null;
  for (const question of questions) {
    const understandings = understand(question, training, last);
    const { message, context } = await respond(understandings, training, last);
    last = context ?? last;
    answers.push({ ...message, understandings, query: understandings[0].query });
  }
  return answers;
}

/** The answer to the last of these questions. */
export async function ask(training, ...questions) {
  return (await askAll(training, questions)).at(-1);
}
