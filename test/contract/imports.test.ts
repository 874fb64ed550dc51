import { strongExport } from '@dev/samples/strongExport';
import { isSession } from '@rung/domain';
import { anId } from '@test/support/builders';
import { aGroupOf } from '@test/support/groups';
import { storedEntries } from '@test/support/headlessApp';
import { describeContract } from '@test/support/http';
import { importInto } from '@test/support/imports';
import { aFreeSessionOf } from '@test/support/ownLifts';
import { syncInTurn, twoPhones } from '@test/support/syncingPhones';
import { expect } from 'expect';
import { it } from 'node:test';
import { listImports, undoImport } from '@/application/import/pastImports';

const FILE = strongExport(3, '2024-06-30');

const importedOn = phone =>
  storedEntries(phone.context().storage).filter(entry => isSession(entry) && entry.importId);

describeContract('an import', api => {
  it('reaches another phone whole, over several batches', async () => {
    const { a, b } = await twoPhones(api.url);
    const { sessions } = await importInto(a, strongExport(70, '2024-06-30'));

    await syncInTurn(a, b);

    expect(importedOn(b)).toEqual(sessions);
  });

  it('that two phones made offline is stored once', async () => {
    const { a, b } = await twoPhones(api.url);
    await importInto(a, FILE);
    await importInto(b, FILE);

    await syncInTurn(a, b, a);

    expect(importedOn(a).map(({ sets }) => sets.length)).toEqual([20, 20, 20]);
  });

  it('can be undone from another phone', async () => {
    const { a, b } = await twoPhones(api.url);
    await importInto(a, FILE);
    await syncInTurn(a, b);

    const [{ id }] = listImports(b.context());
    await undoImport(b.context(), id);
    await syncInTurn(b, a);

    expect(importedOn(a)).toEqual([]);
  });

  it('can be made again after an undo', async () => {
    const { a, b } = await twoPhones(api.url);
    const { importId } = await importInto(a, FILE);
    await syncInTurn(a);
    await undoImport(a.context(), importId);
    await syncInTurn(a, b);

    await importInto(b, FILE);
    await syncInTurn(b, a);

    expect(importedOn(a)).toHaveLength(3);
  });

  it('of one file by two users is kept for both', async () => {
    const [first, second] = [await twoPhones(api.url), await twoPhones(api.url)];
    await importInto(first.a, FILE);
    await importInto(second.a, FILE);

    await syncInTurn(first.a, second.a, second.b);

    expect(importedOn(second.b)).toHaveLength(3);
  });

  it('cannot be shared, so it enters no leaderboard', async () => {
    const { ada, path } = await aGroupOf(api, []);
    const session = aFreeSessionOf('press', {}, { importId: anId() });
    await ada.upload(session);

    expect((await ada.put(`${path}/sessions/${session.id}`)).status).toBe(409);
  });
});
