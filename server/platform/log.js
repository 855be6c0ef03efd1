import pino from 'pino';

// A database error's other fields can quote the row that failed, with a member's words in it.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

// A log that cannot be written, on a full disk or to a closed pipe, must not end the server.
process.stdout.on('error', () => {});

let unwritten = '';

function writeLines() {
  if (unwritten) process.stdout.write(unwritten);
  unwritten = '';
}

// A commit can bring a line for each of its messages. They leave together, after its frames.
// Pino's own buffered destination would never let the process exit on a full disk.
const standardOutput = {
  write(line) {
    if (!unwritten) setImmediate(writeLines);
    unwritten += line;
  },
};
process.on('exit', writeLines);

/** Only a server logs to standard output; a command keeps that for its answer. */
export function createLog(config, destination = config.mode ? standardOutput : process.stderr) {
  const options = {
    level: config.logLevel,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: describeError },
  };
  return pino(options, destination);
}
