// Observes and disturbs the requests that reach the in-memory server. A route is "METHOD /path".

export const PUSH_ROUTE = "PUT /sync/records";
export const PULL_ROUTE = "GET /sync/records";
export const UPLOAD_ROUTE = "POST /media";
export const PHOTO_ROUTE = "GET /media/{key}";
export const THUMBNAIL_ROUTE = "GET /media/{key}/thumbnail";

function formatRoute({ method, path }) {
  return `${method} ${path.replace(/^\/media\/[^/]+/, "/media/{key}")}`;
}

/** Returns { listRequests, listRoutes, holdResponse, overrideResponse } for `server`. */
export function interceptRequests(server) {
  const sendRequest = server.sendRequest;
  const requests = [];
  const interceptors = [];

  server.sendRequest = (request) => {
    requests.push(request);
    const index = interceptors.findIndex(({ route }) => route === formatRoute(request));
    return index < 0 ? sendRequest(request) : interceptors.splice(index, 1)[0].intercept(request);
  };

  return {
    listRequests: (route) => requests.filter((request) => formatRoute(request) === route),

    /** Omits the account's routes, which run independently of the records. */
    listRoutes: () => requests.map(formatRoute).filter((route) => /\/(sync|media)/.test(route)),

    /**
     * Lets the server handle the next request to `route`, and withholds the response. Resolves, once
     * that has happened, to the function that delivers it.
     */
    holdResponse(route) {
      return new Promise((reportHeld) => {
        async function intercept(request) {
          const response = await sendRequest(request);
          return new Promise((resolve) => reportHeld(() => resolve(response)));
        }
        interceptors.push({ route, intercept });
      });
    },

    /** Answers the next request to `route` with `respond(request, sendRequest)`. */
    overrideResponse(route, respond) {
      interceptors.push({ route, intercept: async (request) => respond(request, sendRequest) });
    }
  };
}

export function buildErrorResponse(status, code) {
  return { status, body: { error: { code, message: `the test answered ${status}` } } };
}
