/**
 * Runs an `effect` once the next frame has been drawn, so that its request does not hold up a screen
 * that has something to show already. Gives the function that calls it off or cleans up after it.
 */
export function afterPaint(effect) {
  let timer;
  let cleanUp;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(() => {
      cleanUp = effect();
    });
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
    cleanUp?.();
  };
}
