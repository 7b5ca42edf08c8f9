const FAULT_PROBABILITY = 0.12;
// Small pages let faults occur in the middle of a pull.
const PAGE_SIZES = [4, 15, 500];
const UNAVAILABLE_RESPONSE = { status: 503, body: { error: { code: "unavailable", message: "" } } };

/**
 * A transport that holds every request and response until `deliverMessage` releases it, so that the
 * simulation chooses how devices interleave. The simulation triggers syncs itself, so its socket
 * never opens.
 */
export function createFaultyNetwork(server, random) {
  const messages = [];
  const limit = random.pickItem(PAGE_SIZES);
  let hasFaults = true;

  const isFaulty = () => hasFaults && random.drawBoolean(FAULT_PROBABILITY);

  function enqueueResponse(response, { resolve, reject }) {
    messages.push(() => (isFaulty() ? reject(new Error("response lost")) : resolve(response)));
  }

  async function deliverRequest(request, caller) {
    if (!isFaulty()) {
      enqueueResponse(await server.sendRequest(request), caller);
      return;
    }
    const fault = random.pickItem(["lost", "late", "unavailable"]);
    if (fault === "unavailable") {
      enqueueResponse(UNAVAILABLE_RESPONSE, caller);
      return;
    }
    caller.reject(new Error(`request ${fault}`));
    if (fault === "late") {
      // The server receives it after the request has failed on the device.
      messages.push(() => server.sendRequest(request));
    }
  }

  return {
    openSocket: () => ({ close() {} }),

    sendRequest(request) {
      const query = request.query && { ...request.query, limit };
      return new Promise((resolve, reject) => {
        messages.push(() => deliverRequest({ ...request, query }, { resolve, reject }));
      });
    },

    hasMessages: () => messages.length > 0,

    async deliverMessage() {
      const [deliver] = messages.splice(random.drawInteger(messages.length), 1);
      await deliver?.();
    },

    stopFaults() {
      hasFaults = false;
    }
  };
}
