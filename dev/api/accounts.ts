import {
  CODE_MINUTES,
  CODE_TRIES,
  apiErrors,
  routes,
  type SignedIn,
  type User,
} from '@rung/contract';
import { profileFrom } from '@rung/domain';
import { v4 as randomId } from 'uuid';
import { handle, handlePublic, type Call, type Handler } from './handler';
import { addMember, type Member, type Store } from './store';

export function toUser({ id, email, isEmailConfirmed, choices }: Member): User {
  return {
    id,
    email,
    isEmailConfirmed,
    profile: profileFrom([...choices.values()].map(({ row }) => row)),
  };
}

function signIn({ tokens }: Store, member: Member, wasPasswordCleared = false): SignedIn {
  const token = randomId();
  tokens.set(token, member);
  return { token, user: toUser(member), wasPasswordCleared };
}

function endOtherTokens({ store, token }: Call, member: Member): void {
  for (const [other, owner] of store.tokens) {
    if (owner === member && other !== token) store.tokens.delete(other);
  }
}

function useUpCode({ codes }: Store, email: string, code: string): void {
  const sent = codes.get(email);
  if (!sent || sent.triesLeft === 0 || sent.expiresAt < Date.now()) throw apiErrors.wrongCode();
  sent.triesLeft -= 1;
  if (sent.code !== code) throw apiErrors.wrongCode();
  codes.delete(email);
}

export const accountHandlers: Handler[] = [
  handlePublic(routes.signUp, ({ email, password }, { store }) => {
    if (store.members.has(email)) throw apiErrors.emailTaken();
    return signIn(store, addMember(store, email, password));
  }),

  handlePublic(routes.logIn, ({ email, password }, { store }) => {
    const member = store.members.get(email);
    if (member?.password !== password) throw apiErrors.wrongPassword();
    return signIn(store, member);
  }),

  handlePublic(routes.requestCode, ({ email }, { store }) => {
    const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
    store.codes.set(email, {
      code,
      expiresAt: Date.now() + CODE_MINUTES * 60_000,
      triesLeft: CODE_TRIES,
    });
    store.sendCode(email, code);
    return {};
  }),

  handlePublic(routes.verifyCode, ({ email, code }, call) => {
    const { store, token } = call;
    useUpCode(store, email, code);
    const member = store.members.get(email) ?? addMember(store, email, null);
    const isTakenBack =
      !member.isEmailConfirmed && member.password !== null && store.tokens.get(token) !== member;
    if (isTakenBack) {
      member.password = null;
      endOtherTokens(call, member);
    }
    member.isEmailConfirmed = true;
    return signIn(store, member, isTakenBack);
  }),

  handle(routes.logOut, (_input, _member, { store, token }) => {
    store.tokens.delete(token);
    return {};
  }),

  handle(routes.getMe, (_input, member) => toUser(member)),

  handle(routes.setPassword, ({ password }, member, call) => {
    member.password = password;
    endOtherTokens(call, member);
    return {};
  }),

  handle(routes.deleteMe, (_input, member, call) => {
    endOtherTokens(call, member);
    call.store.tokens.delete(call.token);
    call.store.members.delete(member.email);
    for (const group of call.store.groups) {
      group.seats = group.seats.filter(seat => seat.member !== member);
    }
    return {};
  }),
];
