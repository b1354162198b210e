import { EventEmitter } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const { server } = globalThis;

export function newNetwork() {
  return {
    connected: true,
    watchers: new Set(),
    /** Requests are taken and never answered. */
    stalled: false,
    /** Every request that reached the server and was answered. */
    log: [],
    /** The server gets this access token as it will be once its time is up. */
    expired: undefined,
  };
}

/** The native half of React Native's XMLHttpRequest, over real HTTP. It goes quiet once `app.running` is false. */
export function nativeNetworking(network, app) {
  const events = new EventEmitter().setMaxListeners(0);
  const emit = (name, ...values) => app.running && events.emit(name, values);
  let lastId = 0;

  async function exchange(id, { method, url, headers, body, responseType }) {
    if (!url.startsWith(`${server.url}/`)) console.error(`A request left for ${url}`);
    if (!network.connected || !app.running || !url.startsWith(`${server.url}/`))
      throw new Error('The Internet connection appears to be offline.');
    const token = headers.authorization?.replace('Bearer ', '');
    const stale = token && token === network.expired && `Bearer ${server.expiredCopyOf(token)}`;
    const options = { method, agent: false, headers: { ...headers, ...(stale && { authorization: stale }) } };
    const response = await new Promise((resolve, reject) => {
      const outgoing = request(url, options, resolve).on('error', reject);
      if (body) outgoing.setHeader('content-length', Buffer.byteLength(body));
      outgoing.end(body);
    });
    const bytes = await buffer(response);
    network.log.push({
      path: new URL(url).pathname,
      status: response.statusCode,
      token,
      body,
      answer: bytes,
    });
    emit('didReceiveNetworkResponse', id, response.statusCode, response.headers, url);
    emit('didReceiveNetworkData', id, bytes.toString(responseType === 'base64' ? 'base64' : 'utf8'));
  }

  return {
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    abortRequest() {},
    sendRequest(method, _tracking, url, headers, body, responseType, _incremental, _timeout, onStarted) {
      const id = ++lastId;
      onStarted(id);
      if (network.stalled) return;
      exchange(id, { method, url, headers, body, responseType }).then(
        () => emit('didCompleteNetworkResponse', id, '', false),
        (error) => emit('didCompleteNetworkResponse', id, error.message, false),
      );
    },
  };
}
