export function serverAddress() {
  return window.location.origin;
}
