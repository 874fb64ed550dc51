import { historyOf, LOGINS } from '@dev/samples/logins';
import { localDateOf } from '@rung/domain';
import { logbookFrom, respond, trainingFrom, understand, type LastAnswer } from '@rung/writer';
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';

const USAGE = `Usage: npm run ask -- [--today YYYY-MM-DD] [--queries] <file>
The file has a question on each line, and an empty line between threads. A .json file holds a list of threads, each a list of questions.`;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    today: { type: 'string', default: localDateOf(Date.now()) },
    queries: { type: 'boolean', default: false },
  },
});
const [path] = positionals;
const { today } = values;
if (!path || !z.iso.date().safeParse(today).success) {
  console.error(USAGE);
  process.exit(1);
}

function readThreads(file: string): string[][] {
  const text = readFileSync(file, 'utf8').trim();
  if (file.endsWith('.json')) return z.array(z.array(z.string())).parse(JSON.parse(text));
  return text.split(/\n\s*\n/).map(thread => thread.split(/\r?\n/));
}

const { entries, days } = historyOf(LOGINS.veteran, today);
const training = { ...trainingFrom(entries, days, today), logbook: logbookFrom(entries, days) };

for (const [index, thread] of readThreads(path).entries()) {
  console.log(`\n=== Thread ${index + 1}`);
  let last: LastAnswer | null = null;
  for (const question of thread) {
    const understandings = understand(question, training, last);
    const { message, context } = await respond(understandings, training, last);
    last = context ?? last;

    const buttons = [
      ...(message.leadsToAdapting ? ['adapt'] : []),
      ...message.actions.map(({ kind }) => kind),
    ];
    console.log(`\n> ${question}`);
    if (values.queries) console.log(JSON.stringify(understandings));
    console.log(message.text.replaceAll('\n\n', '\n'));
    if (buttons.length > 0) console.log(`  Buttons: ${buttons.join(', ')}`);
    if (message.suggestions.length > 0) console.log(`  To tap: ${message.suggestions.join(' | ')}`);
  }
}
