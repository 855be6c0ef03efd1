import pino from 'pino';

// A database error's other fields can quote the row that failed, with a member's words in it.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

export function createLog(config, destination) {
  return pino({ level: config.logLevel, serializers: { err: describeError } }, destination);
}
