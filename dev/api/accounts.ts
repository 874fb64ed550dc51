import {
  apiErrors,
  newLoginCode,
  routes,
  shouldClearPassword,
  type SignedIn,
  type User,
} from '@rung/contract';
import { profileFrom } from '@rung/domain';
import { v4 as randomId } from 'uuid';
import { addUser, rowsOf, type MemoryDatabase, type StoredUser } from './database';
import { handle, handlePublic, type Handler } from './handler';
import { leaveGroup, membershipsOf } from './membership';
import { randomBelow } from './randomBelow';

export function toUser({ id, email, isEmailConfirmed, choices }: StoredUser): User {
  return { id, email, isEmailConfirmed, profile: profileFrom(rowsOf(choices)) };
}

function signIn(db: MemoryDatabase, user: StoredUser, wasPasswordCleared = false): SignedIn {
  const token = randomId();
  db.usersByToken.set(token, user);
  return { token, user: toUser(user), wasPasswordCleared };
}

function revokeAllTokens({ usersByToken }: MemoryDatabase, user: StoredUser): void {
  for (const [token, owner] of usersByToken) {
    if (owner === user) usersByToken.delete(token);
  }
}

function redeemCode({ codesByEmail }: MemoryDatabase, email: string, code: string): void {
  const sent = codesByEmail.get(email);
  if (!sent || sent.triesLeft === 0 || sent.expiresAt < Date.now()) throw apiErrors.wrongCode();
  sent.triesLeft -= 1;
  if (sent.code !== code) throw apiErrors.wrongCode();
  codesByEmail.delete(email);
}

export const accountHandlers: Handler[] = [
  handlePublic(routes.signUp, ({ email, password }, { db }) => {
    if (db.usersByEmail.has(email)) throw apiErrors.emailTaken();
    return signIn(db, addUser(db, email, password));
  }),

  handlePublic(routes.logIn, ({ email, password }, { db }) => {
    const user = db.usersByEmail.get(email);
    if (user?.password !== password) throw apiErrors.wrongPassword();
    return signIn(db, user);
  }),

  handlePublic(routes.requestCode, ({ email }, { db, sendCode }) => {
    const loginCode = newLoginCode(randomBelow, Date.now());
    db.codesByEmail.set(email, loginCode);
    sendCode(email, loginCode.code);
    return {};
  }),

  handlePublic(routes.verifyCode, ({ email, code }, { db, caller }) => {
    redeemCode(db, email, code);
    const user = db.usersByEmail.get(email) ?? addUser(db, email, null);
    const clearsPassword = shouldClearPassword({
      hasPassword: user.password !== null,
      isEmailConfirmed: user.isEmailConfirmed,
      isSignedIn: caller?.user === user,
    });
    if (clearsPassword) {
      user.password = null;
      revokeAllTokens(db, user);
    }
    user.isEmailConfirmed = true;
    return signIn(db, user, clearsPassword);
  }),

  handle(routes.logOut, (_input, { db, token }) => {
    db.usersByToken.delete(token);
    return {};
  }),

  handle(routes.getMe, (_input, { user }) => toUser(user)),

  handle(routes.setPassword, ({ password }, { db, user, token }) => {
    user.password = password;
    revokeAllTokens(db, user);
    db.usersByToken.set(token, user);
    return {};
  }),

  handle(routes.deleteMe, (_input, { db, user }) => {
    for (const { group } of membershipsOf(db, user)) leaveGroup(db, group, user);
    revokeAllTokens(db, user);
    db.usersByEmail.delete(user.email);
    return {};
  }),
];
