export { adaptNextSession } from './adaptation.ts';
export { answer } from './chat/answer.ts';
export type { Draft } from './draft.ts';
export { periodOfRead, writeRead } from './reads/index.ts';
export { RECENT_DAYS, RECENT_SESSIONS, trainingFrom, type Training } from './training.ts';
