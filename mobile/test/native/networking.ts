import { EventEmitter } from 'node:events';

const emitter = new EventEmitter().setMaxListeners(0);

/** A request with no entry in responseByRoute, such as 'GET /me', fails as a network error. */
export const simulatedServer = { requests: [], responseByRoute: {} };

/** Simulates the native side of React Native's XMLHttpRequest. */
export default {
  addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },

  sendRequest(
    method,
    _trackingName,
    url,
    headers,
    body,
    _type,
    _isIncremental,
    timeoutMs,
    onCreated,
  ) {
    const route = `${method} ${new URL(url).pathname}`;
    const requestId = simulatedServer.requests.push({ route, url, headers, body, timeoutMs });
    onCreated(requestId);
    setTimeout(() => {
      const response = simulatedServer.responseByRoute[route];
      if (response) {
        emitter.emit('didReceiveNetworkResponse', [requestId, 200, {}, url]);
        emitter.emit('didReceiveNetworkData', [requestId, JSON.stringify(response)]);
      }
      emitter.emit('didCompleteNetworkResponse', [requestId, response ? '' : 'unreachable', false]);
    });
  },

  abortRequest() {},
};
