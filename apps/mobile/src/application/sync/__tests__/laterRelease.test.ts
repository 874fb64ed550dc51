import { routes } from '@rung/contract';
import {
  aChoice,
  anId,
  aProfile,
  aSession,
  aSessionOf,
  aTarget,
  MONDAY,
} from '@test/support/builders';
import { aPhoneWith, aStandInApi } from '@test/support/signedInPhone';
import { exportHistory } from '../../account/exportHistory';
import { correctSession } from '../../corrections';

const profile = aChoice('change_profile', { changes: aProfile() });
const known = aSessionOf(aTarget());
const ofNewLift = aSession({
  sets: [{ ...known.sets[0], id: anId(), liftId: 'juggle', exerciseId: 'juggle' }],
});
const withNotes = {
  ...known,
  note: 'Hot day',
  sets: known.sets.map(set => ({ ...set, tempo: 3 })),
};

/** A phone whose server, of a later release, has these records. `uploads` is what it was sent. */
async function phoneThatDownloads(records) {
  const standIn = aStandInApi();
  const server = { epoch: anId(), records, uploads: [] };
  async function api(route, input, token) {
    if (route === routes.uploadSessions) {
      server.uploads.push(...input.sessions);
      return { results: input.sessions.map(() => ({ refusal: null })) };
    }
    if (route !== routes.downloadChanges) return standIn(route, input, token);
    const page = {
      sessions: [],
      deletedSessionIds: [],
      choices: [profile],
      days: [],
      cursor: 1,
      latest: 1,
    };
    const news = input.after === 0 && server.records;
    return route.reply.parse({ ...page, ...news, epoch: server.epoch, serverTime: MONDAY });
  }
  return { ...(await aPhoneWith([], api)), server };
}

const idsInHistory = phone =>
  phone
    .state()
    .history.reportsSince(null)
    .map(({ sessionId }) => sessionId);

it.each([
  ['lift', { sessions: [ofNewLift, known] }],
  [
    'program',
    {
      sessions: [known],
      choices: [aChoice('start_program', { programId: 'juggling-3', continuesAtWeek: null })],
    },
  ],
  ['kind of choice', { sessions: [known], choices: [aChoice('learn_to_juggle', {})] }],
])('syncs the rest when it meets a new %s', async (_, records) => {
  expect(idsInHistory(await phoneThatDownloads(records))).toEqual([known.id]);
});

describe('with a session that it does not understand', () => {
  const start = () => phoneThatDownloads({ sessions: [ofNewLift] });

  it('still uploads its own work', async () => {
    const phone = await start();
    phone.logASet();

    await phone.sync();

    expect(phone.server.uploads).toMatchObject([{ sets: [{ liftId: 'goblet-squat' }] }]);
  });

  it('goes on asking for an update after a restart', async () => {
    const phone = await start();

    await phone.restart();
    await phone.sync();

    expect(phone.context().sync.getState().unknownRecords).toBe('some');
  });

  it('sends it back as it came to a server that has lost it', async () => {
    const phone = await start();
    Object.assign(phone.server, { epoch: anId(), records: {} });

    await phone.sync();

    expect(phone.server.uploads).toEqual([ofNewLift]);
  });

  it('exports it', async () => {
    const phone = await start();

    await exportHistory(phone.context(), 'json');

    expect(JSON.parse(phone.output.sharedFiles[0].text).fromNewerVersion).toEqual([ofNewLift]);
  });
});

it('shows a session that it did not understand before an update, even offline', async () => {
  const phone = await phoneThatDownloads({});
  phone.context().storage.set(`unknown/session/${known.id}`, { row: known, refusal: null });
  phone.network.turn(false);

  await phone.restart();
  await Promise.allSettled([phone.sync()]);

  expect(idsInHistory(phone)).toEqual([known.id]);
});

it('keeps fields that it does not know when it corrects a set', async () => {
  const phone = await phoneThatDownloads({ sessions: [withNotes] });

  correctSession(phone.context(), known.id, { sets: [{ ...known.sets[0], reps: 9 }] });
  await phone.sync();

  expect(phone.server.uploads).toMatchObject([
    {
      note: 'Hot day',
      sets: [
        { reps: 9, tempo: 3 },
        { reps: 5, tempo: 3 },
      ],
    },
  ]);
});
