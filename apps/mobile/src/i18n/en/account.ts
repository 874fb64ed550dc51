import { CODE_DIGITS, PASSWORD_LENGTH } from '@rung/contract';
import { spellCount } from '@rung/domain';

export const account = {
  signUp: {
    title: 'Create an account',
    text: 'It keeps your training safe if you lose or change your phone.',
    submit: 'Create account',
    switch: 'I have an account',
  },
  signIn: {
    title: 'Sign in',
    text: 'Forgot your password? A code by email works too.',
    submit: 'Sign in',
    switch: 'I’m new here',
  },
  lostSignIn: 'Your sign-in could not be read. Sign in again to go on.',
  signOutText: 'Your training will be here when you sign in again.',
  signOutUnsynced_one:
    'One session has not synced yet. It stays on this phone and syncs when you sign in again.',
  signOutUnsynced_other:
    '{{count}} sessions have not synced yet. They stay on this phone and sync when you sign in again.',
  signOutTitle: 'Sign out?',
  signOut: 'Sign out',
  codeResent: 'A new code is on its way.',
  codeSent: `We sent ${spellCount(CODE_DIGITS)} digits to {{email}}. They work for {{minutes}} minutes.`,
  code: 'Code',
  resend: 'Send a new code',
  passwordSet: 'Your new password is set.',
  setPassword: 'Set password',
  password: 'Password',
  passwordHint: `At least ${PASSWORD_LENGTH.min} characters.`,
  hidePassword: 'Hide password',
  showPassword: 'Show password',
  confirmEmailText:
    'A code sent to {{email}} shows that you can always get back into this account.',
  sendCode: 'Send the code',
  delete: {
    title: 'Delete your account?',
    text: 'Every session, ladder and reading goes from our server and from this phone, for good. Export your history first if you want to keep it.',
    confirm: 'Delete everything',
    open: 'Delete account',
    subscription: 'This does not cancel your subscription. Cancel that in the store first.',
  },
  title: 'Account',
  confirmEmail: 'Confirm your email',
  newPassword: 'Set a new password',
  newPasswordText: 'Your other phones will be signed out.',
  expired: 'You were signed out. Your training is safe on this phone, and syncs when you sign in.',
  email: 'Email',
  useCode: 'Email me a code instead',
  cleared: {
    title: 'Choose a new password',
    text: 'This is the first time this email was confirmed. To be sure that only you have the account, we removed its earlier password and signed out every other phone.',
    skip: 'Keep using codes',
  },
  restoring: {
    title: 'Bringing your training back',
    share: '{{percent}}% is on this phone.',
  },
  checkEmail: 'Check your email',
  welcome: {
    line: 'Earn your\nnext bell.',
    text: 'Tell us your goal and your days. We plan each session, and say why it changes.',
  },
} as const;
