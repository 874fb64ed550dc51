import { LOGINS } from '@dev/samples/logins';
import type { Tour } from './tour';

const FIELD = 'Your question';

export const CHAT_TOURS: Record<string, Tour> = {
  async chat({ tap, type, see, signIn, shoot }) {
    async function ask(question: string, answer: string, screen: string): Promise<void> {
      await type(FIELD, question);
      await tap('Send');
      await see(answer);
      await shoot(screen);
    }

    await signIn(LOGINS.veteran);
    await tap(/^Coach chat/);
    await shoot('chat-empty');
    await tap('How was my last session?');
    await see('What is my next session?');
    await shoot('chat-session');
    await ask('how many swings did I do outdoors last year', 'I did not follow', 'chat-asked-back');
    await ask('which lift is closest to a heavier bell', 'Which bell should I buy', 'chat-bell');
    await ask('can I swap it?', 'You can swap', 'chat-swap');
    await ask('I’m travelling with no kettlebell', 'Away from your bell', 'chat-travel');
    await tap('No bell for a while');
    await shoot('chat-no-bell');
    await tap(/^No bell until (?!when)/, 'Back', /^Coach chat/);
    await shoot('chat-reopened');
    await ask('I passed out during swings', 'Stop, and call', 'chat-emergency');
    await type(FIELD, 'why '.repeat(130));
    await shoot('chat-too-long');
  },
};
