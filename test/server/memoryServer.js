import { createAccountStore } from "./accountStore";
import { buildBillingRoutes } from "./billingRoutes";
import { HttpError } from "./httpError";
import { createMemorySocket } from "./memorySocket";

const MAX_JSON_BYTES = 2 * 1024 * 1024;
const MEDIA_PATH_PATTERN = /^\/media\/([^/]+)/;

function buildPublicRoutes(accounts) {
  return {
    "POST /auth/request": ({ body }) => accounts.sendCode(body.email),
    "POST /auth/verify": ({ body }) => accounts.verifyCode(body.email, body.code)
  };
}

function buildPrivateRoutes(accounts) {
  // Photos are stored as opaque bytes, so a thumbnail is the photo itself.
  const getPhoto = ({ account, path }) =>
    account.recordStore.getPhoto(path.match(MEDIA_PATH_PATTERN)[1]);
  return {
    "POST /auth/refresh": ({ session }) => ({ token: accounts.issueToken(session) }),
    "DELETE /auth/session": ({ session }) => accounts.revokeSession(session),
    "GET /account": ({ account }) => account.user,
    "PATCH /account"({ account, body }) {
      account.user = { ...account.user, ...body };
      accounts.notifyDevices(account);
      return account.user;
    },
    "DELETE /account": ({ account }) => accounts.deleteAccount(account),
    "PUT /sync/records": ({ account, body }) => account.recordStore.pushRecords(body.records),
    "GET /sync/records": ({ account, query }) => account.recordStore.pullRecords(query),
    "POST /media": ({ account, upload }) =>
      account.recordStore.storePhoto(upload.stampId, upload.bytes),
    "GET /media/{key}": getPhoto,
    "GET /media/{key}/thumbnail": getPhoto
  };
}

/**
 * The backend in memory, behind the transport interface of `createTransportServices`.
 * `configure({ delayMs, isOffline, isUnauthorized, isFailing })` switches its modes; `isFailing`
 * answers 503. It uses a timer only while `delayMs` is set.
 */
export function createMemoryServer(clock) {
  const accounts = createAccountStore(clock);
  const publicRoutes = buildPublicRoutes(accounts);
  const privateRoutes = { ...buildPrivateRoutes(accounts), ...buildBillingRoutes(clock) };
  const sockets = [];
  let modes = { delayMs: 0, isOffline: false, isUnauthorized: false, isFailing: false };

  const findSession = (token) => (modes.isUnauthorized ? undefined : accounts.findSession(token));
  const getRecordStore = (user) => accounts.getAccount(user.authSubject).recordStore;

  function routeRequest({ method, path, query = {}, authorization, json, upload }) {
    if (modes.isFailing) {
      throw new HttpError(503, "unavailable", "the in-memory server has isFailing set");
    }
    if (json && Buffer.byteLength(json) > MAX_JSON_BYTES) {
      throw new HttpError(413, "payload_too_large", `body must be at most ${MAX_JSON_BYTES} bytes`);
    }
    const routeName = `${method} ${path.replace(MEDIA_PATH_PATTERN, "/media/{key}")}`;
    const body = json && JSON.parse(json);
    if (routeName in publicRoutes) {
      return publicRoutes[routeName]({ body });
    }
    const session = findSession(authorization?.replace("Bearer ", ""));
    if (!session) {
      throw new HttpError(401, "unauthorized", "the token is missing or has been revoked");
    }
    const { account } = session;
    return privateRoutes[routeName]({ session, account, path, query, body, upload });
  }

  function buildResponse(request) {
    try {
      const result = routeRequest(request);
      if (result === undefined) {
        return { status: 204 };
      }
      const body = ArrayBuffer.isView(result) ? result : JSON.parse(JSON.stringify(result));
      return { status: body.conflicts?.length > 0 ? 409 : 200, body };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      return {
        status: error.status,
        body: { error: { code: error.code, message: error.message } }
      };
    }
  }

  return {
    /** Returns { token, user } for a new session. `userFields` apply if the account is new. */
    signIn: accounts.signIn,
    /** Returns { user, recordStore } or undefined, for assertions. */
    getAccount: accounts.getAccount,
    getSentCode: accounts.getSentCode,
    countPhotos: (user) => getRecordStore(user).countPhotos(),
    createBackup: (user) => accounts.createBackup(accounts.getAccount(user.authSubject)),

    configure(changes) {
      modes = { ...modes, ...changes };
      if (modes.isOffline || modes.isUnauthorized) {
        sockets.splice(0).forEach((socket) => socket.dropConnection());
      }
    },

    async sendRequest(request) {
      if (modes.delayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, modes.delayMs));
      }
      if (modes.isOffline) {
        throw new Error("the in-memory server has isOffline set");
      }
      return buildResponse(request);
    },

    openSocket() {
      const socket = createMemorySocket({ isReachable: !modes.isOffline, findSession });
      sockets.push(socket);
      return socket;
    }
  };
}
