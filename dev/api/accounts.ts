import {
  accountErrors,
  isCodeFresh,
  newLoginCode,
  routes,
  shouldClearPassword,
  type SignedIn,
  type SignOutReason,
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

function tokensOf({ usersByToken }: MemoryDatabase, user: StoredUser): string[] {
  return [...usersByToken.keys()].filter(token => usersByToken.get(token) === user);
}

function revokeTokens(db: MemoryDatabase, tokens: string[], reason: SignOutReason): void {
  for (const token of tokens) {
    db.usersByToken.delete(token);
    db.revokedTokens.set(token, reason);
  }
}

export function revokeOtherTokens(
  db: MemoryDatabase,
  user: StoredUser,
  token: string,
  reason: SignOutReason,
): void {
  const others = tokensOf(db, user).filter(other => other !== token);
  revokeTokens(db, others, reason);
}

/** A wrong guess costs a try. */
function tryCode({ codesByEmail }: MemoryDatabase, email: string, code: string): boolean {
  const sent = codesByEmail.get(email);
  if (!sent || sent.triesLeft === 0 || sent.expiresAt < Date.now()) return false;
  if (sent.code === code) return true;
  sent.triesLeft -= 1;
  return false;
}

export const accountHandlers: Handler[] = [
  handlePublic(routes.signUp, ({ email, password }, { db }) => {
    if (db.usersByEmail.has(email)) throw accountErrors.emailTaken();
    return signIn(db, addUser(db, email, password));
  }),

  handlePublic(routes.logIn, ({ email, password }, { db }) => {
    const user = db.usersByEmail.get(email);
    if (user?.password !== password) throw accountErrors.wrongPassword();
    return signIn(db, user);
  }),

  handlePublic(routes.requestCode, ({ email }, { db, sendCode }) => {
    const loginCode = newLoginCode(randomBelow, Date.now());
    db.codesByEmail.set(email, loginCode);
    sendCode(email, loginCode.code);
    return {};
  }),

  handlePublic(routes.verifyCode, ({ email, code, password, mayClearPassword }, { db, token }) => {
    if (!tryCode(db, email, code)) throw accountErrors.wrongCode();
    const knowsPassword = password !== undefined;
    if (knowsPassword && db.usersByEmail.get(email)?.password !== password) {
      throw accountErrors.wrongPassword();
    }

    const user = db.usersByEmail.get(email) ?? addUser(db, email, null);
    const clearsPassword = shouldClearPassword({
      hasPassword: user.password !== null,
      isEmailConfirmed: user.isEmailConfirmed,
      isSignedIn: token !== undefined && db.usersByToken.get(token) === user,
      knowsPassword,
    });
    if (clearsPassword) {
      if (!mayClearPassword) throw accountErrors.wouldClearPassword();
      user.password = null;
      revokeTokens(db, tokensOf(db, user), 'email_confirmed');
    }
    user.isEmailConfirmed = true;
    db.codesByEmail.delete(email);

    const signedIn = signIn(db, user, clearsPassword);
    db.codeUsedAtByToken.set(signedIn.token, Date.now());
    return signedIn;
  }),

  handle(routes.logOut, (_input, { db, token }) => {
    db.usersByToken.delete(token);
    return {};
  }),

  handle(routes.getMe, (_input, { user }) => toUser(user)),

  handle(routes.setPassword, ({ password, currentPassword, code }, { db, user, token }) => {
    if (currentPassword && currentPassword !== user.password) {
      throw accountErrors.wrongCurrentPassword();
    }
    const codeUsedAt = db.codeUsedAtByToken.get(token) ?? null;
    if (!currentPassword && !code && !isCodeFresh(codeUsedAt, Date.now())) {
      throw accountErrors.proofNeeded();
    }
    if (code) {
      if (!tryCode(db, user.email, code)) throw accountErrors.wrongCodeWhileSignedIn();
      db.codesByEmail.delete(user.email);
      user.isEmailConfirmed = true;
    }

    user.password = password;
    db.codeUsedAtByToken.delete(token);
    revokeOtherTokens(db, user, token, 'password_changed');
    return toUser(user);
  }),

  handle(routes.correctEmail, ({ email, code, currentPassword }, { db, user }) => {
    if (currentPassword !== user.password) throw accountErrors.wrongCurrentPassword();
    if (!tryCode(db, email, code)) throw accountErrors.wrongCodeWhileSignedIn();
    if (user.isEmailConfirmed) throw accountErrors.alreadyConfirmed();
    if (email !== user.email && db.usersByEmail.has(email)) {
      throw accountErrors.emailOfAnotherAccount();
    }

    db.codesByEmail.delete(email);
    db.usersByEmail.delete(user.email);
    db.usersByEmail.set(email, user);
    user.email = email;
    user.isEmailConfirmed = true;
    return toUser(user);
  }),

  handle(routes.deleteMe, (_input, { db, user }) => {
    for (const { group } of membershipsOf(db, user)) leaveGroup(db, group, user);
    for (const token of tokensOf(db, user)) db.usersByToken.delete(token);
    db.usersByEmail.delete(user.email);
    db.deletedEmails.add(user.email);
    return {};
  }),
];
