import { BEARER_SUBPROTOCOL } from '../../../contract/events';

export function openWebSocket(url, token) {
  return new WebSocket(url, [BEARER_SUBPROTOCOL, token]);
}
