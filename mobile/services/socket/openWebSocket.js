export function openWebSocket(url, token) {
  return new WebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}
