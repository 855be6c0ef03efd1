// The phone's network: real requests and sockets to loopback, with a plug that a test can pull.
const stateListeners = new Set();
const openSockets = new Set();
let isConnected = true;
let interceptor = null;

export const network = {
  setConnected(connected) {
    isConnected = connected;
    if (!connected) for (const socket of openSockets) socket.terminate();
    for (const listener of stateListeners) listener({ isConnected });
  },

  /** The system says that the network has gone, though it works. */
  reportStaleLoss() {
    for (const listener of stateListeners) listener({ isConnected: false });
  },

  /**
   * Until the test ends, `handler({ method, path }, send)` answers each request. It may return
   * `send()`, hold it back, or throw to lose the request or its reply. Null takes it away again.
   */
  intercept(handler) {
    interceptor = handler;
  },
};

export const expoNetwork = {
  getNetworkStateAsync: async () => ({ isConnected }),
  addNetworkStateListener(listener) {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  },
};

function loopbackUrl(address) {
  const url = new URL(address);
  if (url.hostname !== '127.0.0.1') throw new Error(`Tests reach only loopback, not ${url.host}`);
  return url;
}

async function phoneFetch(address, options = {}) {
  const { pathname } = loopbackUrl(address);
  if (!isConnected) throw new TypeError('Network request failed');
  const send = () => globalThis.host.fetch(address, options);
  if (!interceptor) return send();
  return interceptor({ method: options.method ?? 'GET', path: pathname }, send);
}

/** `ws` takes the same arguments as React Native's WebSocket, headers included. */
class PhoneWebSocket extends globalThis.host.WebSocket {
  constructor(address, protocols, options) {
    loopbackUrl(address);
    super(address, protocols ?? [], options);
    openSockets.add(this);
    this.on('close', () => openSockets.delete(this));
    // Node throws an error that has no listener; a phone only closes the socket.
    this.on('error', () => {});
    if (!isConnected) this.terminate();
  }
}

/** As much of XMLHttpRequest as an upload uses. */
class PhoneUpload {
  upload = {};
  status = 0;
  headers = {};
  controller = new AbortController();

  open(method, address) {
    Object.assign(this, { method, address });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  abort() {
    this.controller.abort();
  }

  async send(body) {
    const { method, headers, controller } = this;
    this.upload.onprogress?.({ loaded: body.byteLength / 2, total: body.byteLength });
    try {
      const options = { method, headers, body, signal: controller.signal };
      const response = await phoneFetch(this.address, options);
      this.responseText = await response.text();
      this.status = response.status;
    } catch {
      this.status = 0;
    }
    this.onloadend();
  }
}

export function installNetwork() {
  const globals = { fetch: phoneFetch, WebSocket: PhoneWebSocket, XMLHttpRequest: PhoneUpload };
  for (const [name, value] of Object.entries(globals)) {
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  }
}
