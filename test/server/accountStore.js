import { randomInt, randomUUID } from "node:crypto";
import { HttpError } from "./httpError";
import { createRecordStore } from "./recordStore";

function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

/** Accounts, sign-in codes and sessions. A session is { account, sockets, isRevoked }. */
export function createAccountStore(clock) {
  const accountsByEmail = new Map();
  const codesByEmail = new Map();
  const sessionsByToken = new Map();

  function listSessions(account) {
    return [...new Set(sessionsByToken.values())].filter((session) => session.account === account);
  }

  function notifyDevices(account) {
    for (const { sockets } of listSessions(account)) {
      sockets.forEach((socket) => socket.sendMessage({ type: "changed" }));
    }
  }

  function createAccount(authSubject, userFields) {
    const user = {
      id: randomUUID(),
      authSubject,
      createdAt: new Date(clock.now()).toISOString(),
      locationPostmark: false,
      onboardingDone: false,
      ...userFields
    };
    const account = { user, trialExpiresAt: null };
    account.recordStore = createRecordStore(user.id, () => notifyDevices(account));
    user.syncEpoch = account.recordStore.getEpoch();
    return account;
  }

  function issueToken(session) {
    const token = randomUUID();
    sessionsByToken.set(token, session);
    return token;
  }

  function signIn(email, userFields) {
    const authSubject = normalizeEmail(email);
    if (!accountsByEmail.has(authSubject)) {
      accountsByEmail.set(authSubject, createAccount(authSubject, userFields));
    }
    const account = accountsByEmail.get(authSubject);
    return { token: issueToken({ account, sockets: new Set() }), user: { ...account.user } };
  }

  function revokeSession(session) {
    session.isRevoked = true;
    session.sockets.forEach((socket) => socket.refuseToken());
  }

  return {
    issueToken,
    notifyDevices,
    revokeSession,
    signIn,
    getAccount: (email) => accountsByEmail.get(normalizeEmail(email)),
    getSentCode: (email) => codesByEmail.get(normalizeEmail(email)),

    findSession(token) {
      const session = sessionsByToken.get(token);
      return session?.isRevoked ? undefined : session;
    },

    sendCode(email) {
      codesByEmail.set(normalizeEmail(email), String(randomInt(1_000_000)).padStart(6, "0"));
    },

    verifyCode(email, code) {
      if (codesByEmail.get(normalizeEmail(email)) !== code.replaceAll(" ", "")) {
        throw new HttpError(400, "invalid_code", "the code is wrong or has been used");
      }
      codesByEmail.delete(normalizeEmail(email));
      return signIn(email);
    },

    /** Returns the function that restores the present state of `account` and rotates its epoch. */
    createBackup(account) {
      const { user, recordStore } = account;
      const restoreRecords = recordStore.createBackup();
      return () => {
        restoreRecords();
        account.user = { ...user, syncEpoch: recordStore.getEpoch() };
      };
    },

    deleteAccount(account) {
      accountsByEmail.delete(account.user.authSubject);
      listSessions(account).forEach(revokeSession);
    }
  };
}
