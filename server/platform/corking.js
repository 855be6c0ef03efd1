/** What is written to the stream in the rest of this task leaves in one system call. */
export function holdUntilNextTick(stream) {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}
