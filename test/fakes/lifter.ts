import { exerciseOf, isComplex, repsAskedFor, type PoseFrame } from '@rung/domain';
import { agendaOf, currentLift } from '@/application/session/agenda';
import { createQueuedStore } from '@/data/local/queuedStore';
import { readOpenSession } from '@/data/local/rows';
import { openDeviceStorage, userPrefix, type UserSchema } from '@/data/local/schema';
import { createTypedStorage } from '@/data/local/typedStorage';
import { t } from '@/i18n';
import type { Services } from '@/ports/services';
import { film, type Move } from './figure';
import { STAND } from './moves';
import { performSet } from './performSet';
import type { FakePhone } from './phone';

const FRAME_MS = 100;
const HALF_SIDE_ON = { turn: 45, metresAway: 2.4 };
const OFF_PLAN_REPS = 5;

const STANDING = film([[FRAME_MS, STAND]], HALF_SIDE_ON);

/** The set that the stored session has come to, if a camera can count it. */
function prescribedMoves({ storage, reportError }: Services, mostSides: number): Move[] {
  const store = createQueuedStore(storage, reportError);
  const account = openDeviceStorage(store, reportError).get('account');
  const open =
    account &&
    readOpenSession(createTypedStorage<UserSchema>(store, userPrefix(account.id), reportError));
  const lift = open && currentLift(agendaOf(open), open);
  if (!lift || !open.progress.isWarmedUp || isComplex(lift.liftId)) return [];

  const { liftId, target, nextSlots } = lift;
  const { counter } = exerciseOf(liftId);
  const reps = target ? repsAskedFor(target, nextSlots[0]?.round ?? 1, liftId) : OFF_PLAN_REPS;
  const sides = nextSlots.slice(0, mostSides).map(({ side }) => side);
  return counter ? performSet(counter, reps, sides) : [];
}

/** Stands the jointed figure before the camera. Each time it hears "Go", it does the prescribed set. */
export function bringInLifter({
  camera,
  output,
  services,
}: Pick<FakePhone, 'camera' | 'output' | 'services'>): void {
  let heard = output.cues.length;
  let frames: PoseFrame[] = [];

  function perform(mostSides: number): void {
    const trace = film(prescribedMoves(services, mostSides), HALF_SIDE_ON);
    frames = trace.frames.map(frame => ({ ...frame, t: Date.now() + frame.t }));
  }

  setInterval(() => {
    const words = output.cues.slice(heard);
    heard = output.cues.length;
    // The Camera screen takes one side at a time, and hands-free a whole round.
    if (words.includes(t('camera.go'))) perform(1);
    if (words.some(said => said.endsWith(t('handsFree.voice.go')))) perform(2);

    const now = Date.now();
    const { keypoints = [] } = frames.find(frame => frame.t >= now) ?? STANDING.frames[0] ?? {};
    camera.show(STANDING, [{ t: now, keypoints }]);
  }, FRAME_MS);
}
