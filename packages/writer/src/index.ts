export { adaptNextSession } from './adaptation.ts';
export * from './chat/index.ts';
export type { Draft } from './draft.ts';
export type { ReadDraft } from './reads/draft.ts';
export { SESSIONS_READ, writeRead } from './reads/index.ts';
export { RECENT_DAYS, RECENT_SESSIONS, trainingFrom, type Training } from './training.ts';
