// Runs the real API for a parent process, and answers any message with how it is doing.

import { traceClip } from '@rung/api/src/features/videos/clips/traceClip.ts';
import { startRealApi } from './realApi';

const { url, env, codes, close } = await startRealApi({ traceClip });
process.send(url);
process.on('message', () =>
  process.send({
    peakMb: process.resourceUsage().maxRSS / 1024,
    databaseUrl: env.DATABASE_URL,
    codes: Object.fromEntries(codes),
  }),
);
process.once('disconnect', close);
