import { fileWith } from '@test/fakes/files';
import { defaultAnswers, planImport } from '@/application/import/plan';
import { readImportFile } from '@/application/import/read';
import { storeImport } from '@/application/import/store';

const STRONG_ROW = {
  Date: '2026-11-16 07:10:05',
  'Workout Name': 'Morning',
  Duration: '35m',
  'Exercise Name': 'Kettlebell Swing',
  'Set Order': 1,
  Weight: 16,
  Reps: 10,
  Distance: 0,
  Seconds: 0,
  Notes: '',
  'Workout Notes': '',
  RPE: '',
};

/** Strong's layout that names no unit. Each row is 10 swings with 16, unless it says otherwise. */
export function strongFile(...rows) {
  const lines = rows.map(row => Object.values({ ...STRONG_ROW, ...row }).join());
  return [Object.keys(STRONG_ROW).join(), ...lines, ''].join('\n');
}

export async function previewOf(phone, text, answers = {}) {
  const file = await readImportFile(fileWith(text));
  return planImport(phone.context(), file, { ...defaultAnswers(file), ...answers });
}

/** Returns the plan. */
export async function importInto(phone, text, answers = {}) {
  const plan = await previewOf(phone, text, answers);
  await storeImport(phone.context(), plan);
  return plan;
}
