export { adaptNextSession } from './adaptation.ts';
export * from './chat/index.ts';
export type { Draft } from './draft.ts';
export { periodOfRead, writeRead } from './reads/index.ts';
export { RECENT_DAYS, RECENT_SESSIONS, trainingFrom, type Training } from './training.ts';
