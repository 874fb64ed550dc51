import escape from 'escape-html';

export type Operator = { name: string; email: string };

type Page = { title: string; sections: [heading: string, text: string][] };

function pagesOf({ name, email }: Operator): Record<string, Page> {
  return {
    '/privacy': {
      title: 'Privacy',
      sections: [
        [
          'Who keeps your data',
          `Rung is run by ${name}. Write to ${email} with any question, or to use any right that you have over your data.`,
        ],
        [
          'Your account',
          'We keep your email address, and your password in a form that cannot be read back, so that you can sign in. Our logs hold the network address of each request, to keep the service running and to stop abuse.',
        ],
        [
          'Your training',
          'We keep your profile, sessions, sets, cardio, notes, routines, your own lifts and what you import, so that they come back on a new phone and so that the coach can write about them. We keep what the coach writes and what you ask it.',
        ],
        [
          'Health data',
          'If you allow it, Rung reads sleep, heart rate variability and resting heart rate from your phone, and heart rate from a monitor. We keep one figure of each a day from every app or device that measured it, with that source’s name, and the zones and average of each cardio log. They are used for your own coaching and nothing else.',
        ],
        [
          'Camera and video',
          'Live rep counting happens on your phone, and no picture from it is stored or sent. A clip that you upload is kept without its sound and location, if your account has room for it. One that you do not save as a set is deleted after a week. Only your account can reach a clip or its analysis, and both are deleted with their session.',
        ],
        [
          'Groups',
          'Members of a group see your display name and, for the sessions that you choose to share, the date, lifts, loads, volume and cardio time.',
        ],
        [
          'Others',
          'We sell no data and show no advertising. Apple or Google takes your payment, and tells us only the state of your subscription. Codes reach you through our mail provider. The coach’s texts are written on our own servers.',
        ],
        [
          'Export and deletion',
          'Profile exports your whole history. We keep your data until you delete your account.',
        ],
      ],
    },
    '/terms': {
      title: 'Subscription terms',
      sections: [
        [
          'What is free',
          'Every program, progression, rep counting, cardio and groups are free. The subscription adds the written coach, adapted sessions and form scores.',
        ],
        [
          'Payment and renewal',
          'Your App Store or Google Play account is charged the price shown in the app. The subscription renews for the same period at that price, unless you cancel at least 24 hours before the period ends.',
        ],
        [
          'The free trial',
          'A new subscriber can have one trial, after a first session. It turns into a paid subscription unless you cancel at least 24 hours before it ends.',
        ],
        [
          'Cancelling and refunds',
          'Cancel, or ask for a refund, on your store’s subscription page. You keep the subscription until the period ends, and all your training stays afterwards.',
        ],
        [
          'Your health',
          'Rung is not medical advice. Stop on sharp pain, and ask a doctor before you start if you have an injury or a health condition.',
        ],
        ['Contact', `Rung is run by ${name}, at ${email}.`],
      ],
    },
    '/delete-account': {
      title: 'Delete your account',
      sections: [
        ['In the app', 'Open Profile and choose Delete account.'],
        [
          'Without the app',
          `Write to ${name} at ${email}, from the address that you signed up with.`,
        ],
        [
          'What is deleted',
          'Your account, training, health data, clips, coach texts and group memberships are deleted at once, and leave our backups as those expire.',
        ],
        [
          'Your subscription',
          'Deleting your account does not cancel a subscription. Cancel it on your store’s subscription page.',
        ],
      ],
    },
  };
}

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.55 system-ui, sans-serif }
  body { max-width: 40rem; margin: 2.5rem auto; padding: 0 1.25rem }
  h2 { font-size: 1.1rem; margin: 1.75rem 0 0.25rem }
  p { margin: 0 }`;

function toHtml({ title, sections }: Page): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Rung: ${title}</title>
<style>${STYLE}</style>
<h1>Rung: ${title}</h1>
${sections.map(([heading, text]) => `<h2>${heading}</h2><p>${escape(text)}</p>`).join('\n')}`;
}

/** The pages that the stores ask for, as HTML by path. */
export function renderPages(operator: Operator): [path: string, html: string][] {
  return Object.entries(pagesOf(operator)).map(([path, page]) => [path, toHtml(page)]);
}
