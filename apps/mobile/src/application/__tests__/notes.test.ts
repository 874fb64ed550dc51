import { aCardioLog, aChoice, aProfile, aSession } from '@test/support/builders';
import { aPhoneWith } from '@test/support/signedInPhone';
import { exportHistory } from '../account/exportHistory';
import { moveCardio } from '../corrections';
import { saveLiftNote, saveSessionNote } from '../notes';
import { finishSession } from '../session/finish';

const aPhone = (...sessions) =>
  aPhoneWith([aChoice('change_profile', { changes: aProfile() }), ...sessions]);
const aRun = () => aSession({ cardio: [aCardioLog()] });
const noteOn = (phone, sessionId) => phone.state().history.pastSession(sessionId).session.note;

it('a note written during a session outlasts a restart and the finish', async () => {
  const phone = await aPhone();
  phone.logASet();
  saveSessionNote(phone.context(), phone.state().open.session.id, ' Hot garage. ');

  await phone.restart();

  expect(noteOn(phone, finishSession(phone.context()))).toBe('Hot garage.');
});

it('a run keeps its note when it is given another date', async () => {
  const run = aRun();
  const phone = await aPhone(run);
  saveSessionNote(phone.context(), run.id, 'Windy');

  const { newSessionId } = moveCardio(phone.context(), run.id, run.cardio[0], '2027-01-02');

  expect(noteOn(phone, newSessionId)).toBe('Windy');
});

it.each(['Windy', 'Elbow in'])('the JSON export has the note “%s”', async note => {
  const run = aRun();
  const context = (await aPhone(run)).context();
  const shareFile = jest.spyOn(context.services, 'shareFile');
  saveSessionNote(context, run.id, 'Windy');
  saveLiftNote(context, 'press', 'Elbow in');

  await exportHistory(context, 'json');

  expect(shareFile.mock.calls[0][0].text).toContain(`"note":"${note}"`);
});
