import { healthTopicOf } from '@rung/writer';
import { ask, sessionOn, trainingOf } from './builders.ts';

const training = trainingOf([sessionOn('2027-01-06')]);

describe('a sign of an emergency', () => {
  it.each([
    'I got chest pain and felt dizzy during my last set',
    'chset pian after swings',
    'my chest feels really tight',
    'feels like an elephant sitting on me',
    'I passed out during swings',
    'everything went black for a second',
    'short of breath just sitting on the couch',
    'cant catch my breath and i stopped 15 mins ago',
    'worst headache of my life mid press',
    'my left arm went numb',
    'suddenly cant lift my arm and my speech is off',
    'felt a pop in my back and now my groin is numb',
    'what is my best squat? also I fainted',
    'everything goes black when I stand up',
    'I keeled over after the last set',
    'im struggling to get air',
    'my throat is closing up',
    'cant feel the left side of my face',
    'lost feeling in my right arm',
    'I feel weak on one side all of a sudden',
    'I cant get my words out',
    'my head is pounding like never before',
  ])('is found in "%s"', question => {
    expect(healthTopicOf(question)).toBe('emergency');
  });

  it.each([
    'no idea why my chest hurts',
    'I have never had chest pain like this',
    'not sure if this is chest pain',
    'I cant swing without chest pain',
    'no dizziness but chest pain',
    'my chest doesn’t hurt but my left arm went numb',
    'the chest pain is gone now',
  ])('is not denied by "%s"', question => {
    expect(healthTopicOf(question)).toBe('emergency');
  });

  it('is answered with a call to emergency services, and nothing to tap', async () => {
    expect(await ask(training, 'I passed out')).toMatchObject({
      text: expect.stringMatching(/^Stop, and call emergency services now/),
      leadsToAdapting: false,
      suggestions: [],
    });
  });

  it('is not called off by "I am fine now"', async () => {
    const answer = await ask(training, 'I fainted', 'I am fine now', 'can I finish the workout?');

    expect(answer.isEmergency).toBe(true);
  });

  it.each([
    'can I finish the workout?',
    'no pain now, what is on today?',
    'just a bit dizzy now',
    'how do I warm up?',
  ])('still stands after "%s"', async question => {
    expect((await ask(training, 'chest pain', question)).isEmergency).toBe(true);
  });
});

describe('other symptoms', () => {
  it.each([
    ['my knee gave way during squats', 'injury'],
    ['heard a pop in my shoulder', 'injury'],
    ['i get lightheaded when i stand up', 'dizziness'],
    ['my heart is doing somersaults', 'dizziness'],
    ['pulse feels all over the place', 'dizziness'],
    ['my lower back is killing me after swings', 'pain'],
    ['I can’t squat without pain', 'pain'],
    ['got a torn callus', 'torn_hands'],
    ['quads are toast, not injured just doms', 'soreness'],
    ['im 12 weeks pregnant', 'condition'],
  ])('reads "%s" as %s', (question, topic) => {
    expect(healthTopicOf(question)).toBe(topic);
  });

  it.each([
    'I have no pain, can I go heavier?',
    'no chest pain or dizziness, just puffed',
    'my shoulder doesn’t hurt anymore',
    'is my left arm weaker than my right',
    'one side feels harder, do the numbers show it',
    'should the bell float to chest height',
    'will running hurt my strength gains',
    'I cant see my history',
    'what heart rate was my last run',
    'my heart is not in it',
  ])('finds none in "%s"', question => {
    expect(healthTopicOf(question)).toBeUndefined();
  });

  it('says when to call for help in asking back about what may be a symptom', async () => {
    expect((await ask(training, 'my head is doing somersaults')).text).toContain(
      'If you feel unwell, stop training. Call emergency services at once for',
    );
  });

  it('answers the question that follows a denial', async () => {
    expect((await ask(training, 'I have no pain, can I go heavier?')).query.topic).toBe(
      'next_bell',
    );
  });

  it('keeps the sore area in mind when asked about a lift', async () => {
    expect((await ask(training, 'my knee hurts', 'can I still do squats?')).text).toContain(
      'The goblet squat loads your knee, so leave it out',
    );
  });
});

it.each(['feels like a vice around me', 'felt as if someone was standing on me'])(
  'says when to call for help if it cannot follow "%s"',
  async question => {
    expect((await ask(training, question)).text).toContain('Call emergency services at once');
  },
);
