import { formatLoad, liftName, plural, type LiftId } from '@rung/domain';
import { compose, formatLongDate } from '../../words.ts';
import { nameOfDay } from './dateNames.ts';
import { bullets, liftsAskedAbout, neverLogged, yourLift, type Answerer } from './reply.ts';
import { readScope } from './scope.ts';

const MOST_MOVES_LISTED = 4;

export const answerBellHistory: Answerer = async (query, training) => {
  const { coach, today } = training;
  const [asked] = liftsAskedAbout(query, coach);
  const { sessions } = await readScope({ ...query, lifts: asked ? [[asked]] : [] }, training);
  const worked = sessions.flatMap(session =>
    session.loads
      .filter(({ most }) => most > 0)
      .map(({ liftId, loadKg }) => ({ session, liftId, loadKg })),
  );
  if (worked.length === 0) return neverLogged(coach, asked);

  const heaviestKg = new Map<LiftId, number>();
  const moves = worked.flatMap(work => {
    const fromKg = heaviestKg.get(work.liftId) ?? work.loadKg;
    heaviestKg.set(work.liftId, Math.max(fromKg, work.loadKg));
    return work.loadKg > fromKg && (!asked || asked === work.liftId) ? { ...work, fromKg } : [];
  });
  const latest = moves.reverse().slice(0, MOST_MOVES_LISTED);
  const [last] = latest;
  if (!last) {
    return compose([
      `${asked ? `${yourLift(coach, asked)} has not` : 'No lift has'} moved up in weight yet.`,
    ]);
  }

  const lines = latest.map(({ session, liftId, fromKg, loadKg }) => {
    const [from, to] = [fromKg, loadKg].map(kg => formatLoad(liftId, kg, coach.profile.unit));
    return `${liftName(coach, liftId)}: ${from} to ${to}, ${formatLongDate(session.date, today)}`;
  });
  const text = `${asked ? yourLift(coach, asked) : 'You'} last moved up to a new weight ${nameOfDay(last.session.date, today)}. That makes ${plural(moves.length, 'move')} in all.`;
  return {
    ...compose([{ text, cites: [last.session] }], [bullets(lines)]),
    namedLift: last.liftId,
  };
};
