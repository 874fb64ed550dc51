import {
  advanceFlow,
  createSetWatcher,
  isCameraOn,
  loseCamera,
  prescribedSlots,
  resumeFlow,
  startFlow,
  stepsOfLift,
  watchedSetOf,
} from '@rung/domain';
import { film } from '@test/fakes/figure';
import { aTarget } from '@test/support/builders';

export const stepsOf = changes => {
  const target = aTarget(changes);
  return stepsOfLift(target, prescribedSlots(target, [], []));
};

/** A flow on a clock that the test moves, just after the 15 s in which the phone is propped up. */
export function runFlow(steps, { hasCamera = true } = {}) {
  let now = 0;
  let flow, watch, seen;
  let announced = [];
  const saved = {};

  function apply(update) {
    if (update.flow.timeline !== flow?.timeline) [watch, seen] = [null, null];
    flow = update.flow;
    announced.push(...update.announcements);
    update.done?.step.slots.forEach(({ round, side }, index) => {
      saved[side ? `${round} ${side}` : round] = update.done.amounts[index];
    });
  }

  function tick(ms) {
    now += ms;
    apply(advanceFlow(flow, now, seen));
  }

  /** Has an action return what was announced during it. */
  const heard =
    action =>
    (...args) => {
      announced = [];
      action(...args);
      return announced;
    };

  function wait(seconds) {
    for (let ms = 0; ms < seconds * 1000; ms += 250) tick(250);
  }

  function show(trace) {
    trace.frames.forEach((frame, index) => {
      const ms = frame.t - (trace.frames[index - 1]?.t ?? frame.t - 50);
      const set = watchedSetOf(flow);
      if (set) seen = (watch ??= createSetWatcher(set, trace))({ ...frame, t: now + ms });
      tick(ms);
    });
  }

  apply(startFlow(steps, { hasCamera, now, restLeftS: 0 }));
  wait(15);

  return {
    saved,
    flow: () => flow,
    isCameraOn: () => isCameraOn(flow),
    tick: heard(tick),
    wait: heard(wait),
    show: heard(show),
    perform: heard(moves => show(film(moves, { turn: 45 }))),
    loseCamera: heard(() => apply(loseCamera(flow))),
    /** Pauses, resumes, and waits out the lead-in. */
    pauseFor(seconds) {
      now += seconds * 1000;
      apply(resumeFlow({ ...flow, isPaused: true }, now));
      wait(15);
    },
  };
}
