import { millisecondsInDay } from "date-fns/constants";
import { createAccountStorage } from "../db/accountStorage";
import {
  eraseMarkedDiaries,
  listEarlierUserIds,
  markDiaryForErasure,
  registerDiary
} from "../db/localDiaries";
import { createStore } from "../utils/store";
import { deleteAccount, fetchAccount, patchAccount, refreshToken, revokeSession } from "./account";
import { createApiClient } from "./client";
import { resendRevertedSettings, saveSyncedUser } from "./restoredSettings";

const CACHED_USER_KEY = "session.user";
const PENDING_CHANGES_KEY = "pendingAccountChanges";
const TOKEN_REFRESHED_AT_KEY = "tokenRefreshedAt";

/**
 * Holds the signed-in account. The state is { status, user, apiClient, accountStorage }, where
 * `status` is "loading", "signedIn", "signedOut", "refused" (the server rejected the token) or
 * "deleted" (the account was just deleted). `earlierUserId` is set while this device has a diary
 * that the same address kept under another user id.
 */
export function createSessionStore(services) {
  const { apiConfig, clock, keyValueStorage, photoStorage, signInFlow, tokenStorage } = services;
  const { getState, setState, subscribe } = createStore({ status: "loading", user: null });
  const retainers = new Set();
  let session = null;

  /** Publishes `user`, overlaid with the changes that the server has not received yet. */
  function publishUser(user) {
    const {
      apiClient,
      accountStorage,
      pendingChanges,
      earlierUserIds: [earlierUserId]
    } = session;
    const currentUser = { ...user, ...pendingChanges };
    const nextState = {
      status: "signedIn",
      user: currentUser,
      apiClient,
      accountStorage,
      earlierUserId
    };
    // Every sync reads the account again, and a new state renders every screen.
    const state = getState();
    if (state.apiClient !== apiClient || JSON.stringify(state) !== JSON.stringify(nextState)) {
      setState(nextState);
    }
  }

  async function saveUser(user) {
    publishUser(user);
    // Both writes start at once, so that neither can follow the removals of a later sign-out.
    await Promise.all([
      session.accountStorage.setValue(PENDING_CHANGES_KEY, session.pendingChanges),
      keyValueStorage.setItem(CACHED_USER_KEY, JSON.stringify(getState().user))
    ]);
  }

  async function startSession(token, user) {
    const accountStorage = createAccountStorage(keyValueStorage, user.id);
    const newSession = {
      token,
      accountStorage,
      earlierUserIds: await listEarlierUserIds(keyValueStorage, user),
      pendingChanges: await accountStorage.getValue(PENDING_CHANGES_KEY),
      apiClient: createApiClient({
        apiConfig,
        getToken: () => newSession.token,
        onUnauthorized() {
          newSession.isRefused = true;
          endSessionIfRefused();
        }
      })
    };
    // A menu that outlives its screen can retain the ended session and never release it.
    retainers.clear();
    session = newSession;
    publishUser(user);
  }

  async function endSession(status) {
    session = null;
    setState({ status, user: null });
    await tokenStorage.removeToken();
    await keyValueStorage.removeItem(CACHED_USER_KEY);
  }

  function endSessionIfRefused() {
    if (session?.isRefused && retainers.size === 0) {
      endSession("refused");
    }
  }

  /**
   * Keeps a refused token from ending the session, which would unmount unsaved input, until the
   * returned function is called. Sync still stops at its first 401.
   */
  function retainSession() {
    const retainer = {};
    retainers.add(retainer);
    return function releaseSession() {
      retainers.delete(retainer);
      endSessionIfRefused();
    };
  }

  async function refreshTokenDaily(activeSession, signal) {
    const refreshedAt = await activeSession.accountStorage.getValue(TOKEN_REFRESHED_AT_KEY);
    if (Math.abs(clock.now() - refreshedAt) < millisecondsInDay) {
      return;
    }
    const { token } = await refreshToken(activeSession.apiClient, signal);
    if (session === activeSession) {
      session.token = token;
      await tokenStorage.setToken(token);
    }
    if (session === activeSession) {
      await session.accountStorage.setValue(TOKEN_REFRESHED_AT_KEY, clock.now());
    }
  }

  return {
    getState,
    subscribe,
    retainSession,

    /** Retains the session until `task()` settles, and resolves to its result. */
    async runWithRetainedSession(task) {
      const releaseSession = retainSession();
      try {
        return await task();
      } finally {
        releaseSession();
      }
    },

    /** Starts the cached session. It needs neither the network nor free storage. */
    async restoreSession() {
      const erasedUserIds = await eraseMarkedDiaries(services);
      const token = await tokenStorage.getToken();
      const user = JSON.parse(await keyValueStorage.getItem(CACHED_USER_KEY));
      // The iOS keychain survives an uninstall, so a token can exist without its user.
      const isRestorable = token && user && !erasedUserIds.includes(user.id);
      await (isRestorable ? startSession(token, user) : endSession("signedOut"));
    },

    /** Opens the sign-in page. Does nothing if the user closes it. */
    async signIn() {
      const credentials = await signInFlow.authorize();
      if (credentials) {
        const { token, user } = credentials;
        await tokenStorage.setToken(token);
        await registerDiary(keyValueStorage, user);
        await keyValueStorage.setItem(CACHED_USER_KEY, JSON.stringify(user));
        await startSession(token, user);
      }
    },

    /** Works offline: a token that could not be revoked is erased here and expires on the server. */
    async signOut() {
      const apiClient = session?.apiClient;
      await endSession("signedOut");
      if (apiClient) {
        revokeSession(apiClient).catch(() => {});
      }
    },

    /**
     * Deletes the account on the server, then everything that this device holds for its address. If the
     * request fails, it rejects and erases nothing. `database` is the account's open diary.
     */
    async deleteAccount(database) {
      const { user, apiClient } = getState();
      await deleteAccount(apiClient);
      for (const userId of [user.id, ...(await listEarlierUserIds(keyValueStorage, user))]) {
        await markDiaryForErasure(keyValueStorage, userId);
      }
      await endSession("deleted");
      await database.close();
      await eraseMarkedDiaries(services);
      await photoStorage.deleteTemporaryPhotosBefore(Infinity);
    },

    /** Stops offering the diary of `earlierUserId`. If it still exists, the next launch offers it. */
    dismissEarlierDiary() {
      session.earlierUserIds = session.earlierUserIds.slice(1);
      publishUser(getState().user);
    },

    /** Applies `changes` at once; `syncAccount` sends them to the server. */
    updateUser(changes) {
      session.pendingChanges = { ...session.pendingChanges, ...changes };
      return saveUser(getState().user);
    },

    /** Sends pending account changes, reads the server's copy and keeps the token valid. */
    async syncAccount(signal) {
      const activeSession = session;
      const { apiClient, pendingChanges } = activeSession;
      const serverUser = await (pendingChanges
        ? patchAccount(apiClient, pendingChanges, signal)
        : fetchAccount(apiClient, signal));
      const user = await resendRevertedSettings(activeSession, serverUser, signal);
      if (session !== activeSession) {
        return;
      }
      if (session.pendingChanges === pendingChanges) {
        session.pendingChanges = null;
      }
      await Promise.all([saveUser(user), saveSyncedUser(session.accountStorage, user)]);
      await refreshTokenDaily(activeSession, signal);
    }
  };
}
