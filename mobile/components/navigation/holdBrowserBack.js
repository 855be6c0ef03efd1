/** On a phone, every way back already goes through the navigator. */
export function holdBrowserBack() {
  return () => {};
}
