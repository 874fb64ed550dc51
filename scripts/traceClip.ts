import { traceClip } from '../apps/api/src/features/videos/clips/traceClip.ts';

const [clip] = process.argv.slice(2);
if (!clip) {
  console.error('Usage: npx tsx scripts/traceClip.ts CLIP > trace.json');
  process.exit(1);
}

console.log(JSON.stringify(await traceClip(clip, () => null)));
