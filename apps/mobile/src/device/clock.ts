import type { Clock } from '@/ports/phone';

export const systemClock: Clock = { now: () => Date.now() };
