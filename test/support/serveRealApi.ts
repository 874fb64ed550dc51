import { startRealApi } from './realApi';

const { url, close } = await startRealApi();
process.send(url);
process.on('message', () => process.send({ peakMb: process.resourceUsage().maxRSS / 1024 }));
process.once('disconnect', close);
