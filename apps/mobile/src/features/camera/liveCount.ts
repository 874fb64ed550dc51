import {
  createRepCounter,
  createViewWatcher,
  isWholeBodyInView,
  type Picture,
  type PoseFrame,
  type Rep,
  type RepCounter,
  type ViewProblem,
  type ViewWatcher,
  type WatchedSet,
} from '@rung/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SeenPose } from '@/ports/pose';

type Phase = 'setting_up' | 'counting_down' | 'counting' | 'stopped' | 'failed';

export type LiveCount = {
  phase: Phase;
  secondsToGo: number;
  isInView: boolean;
  viewProblem: ViewProblem | null;
  count: number;
  pose: SeenPose | null;
};

export type LiveCounter = {
  store: StoreApi<LiveCount>;
  addFrame: (frame: PoseFrame, picture: Picture) => void;
  /** Call once a second. */
  tick: () => void;
  setPhase: (phase: Phase) => void;
  reps: () => Rep[];
};

const COUNTDOWN_S = 5;
/** Someone who only walks past has not taken their place. */
const TICKS_TO_SETTLE = 2;

/** A store, so that each pose redraws only the overlay, and each rep only the number. */
export function createLiveCounter(set: WatchedSet): LiveCounter {
  const store = createStore<LiveCount>(() => ({
    phase: 'setting_up',
    secondsToGo: COUNTDOWN_S,
    isInView: false,
    viewProblem: null,
    count: 0,
    pose: null,
  }));
  const setPhase = (phase: Phase): void => store.setState({ phase });
  let counter: RepCounter | undefined;
  let watchView: ViewWatcher | undefined;
  let ticksInView = 0;
  const reps = (): Rep[] => counter?.reps() ?? [];

  return {
    store,
    setPhase,
    reps,
    addFrame(frame, picture) {
      if (store.getState().phase === 'counting') {
        counter ??= createRepCounter(set.movement, picture);
        counter.push(frame);
      }
      watchView ??= createViewWatcher(picture);
      store.setState({
        pose: { frame, picture },
        isInView: isWholeBodyInView(frame),
        viewProblem: watchView(frame, set),
        count: reps().length,
      });
    },
    tick() {
      const { phase, isInView, secondsToGo } = store.getState();
      ticksInView = isInView ? ticksInView + 1 : 0;
      if (phase === 'setting_up' && ticksInView >= TICKS_TO_SETTLE) setPhase('counting_down');
      if (phase === 'counting_down') {
        store.setState({
          secondsToGo: secondsToGo - 1,
          phase: secondsToGo > 1 ? phase : 'counting',
        });
      }
    },
  };
}
