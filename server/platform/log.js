import pino from 'pino';

// A database error's other fields can quote the row that failed, with a member's words in it.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

// A log that cannot be written, on a full disk or to a closed pipe, must not end the server.
process.stdout.on('error', () => {});

/** Only a server logs to standard output; a command keeps that for its answer. */
export function createLog(config, destination = config.mode ? process.stdout : process.stderr) {
  const options = {
    level: config.logLevel,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: describeError },
  };
  return pino(options, destination);
}
