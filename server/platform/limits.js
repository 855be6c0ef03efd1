export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
const KB = 1024;
const MB = 1024 * KB;

/** Paces for one signed-in member, counted in each process's memory. */
export const MEMBER_RATES = {
  request: { perSecond: 50, burst: 500 },
  photoFetch: { perSecond: 200, burst: 2000 },
  upload: { perSecond: 0.5, burst: 60 },
  message: { perSecond: 20, burst: 200 },
  frame: { perSecond: 100, burst: 1000 },
  firstMessage: { perSecond: 1, burst: 100 },
  receipt: { perSecond: 0.2, burst: 60 },
  // Counted by the sender's address, since each one can make the server ask Apple.
  storeNotification: { perSecond: 5, burst: 500 },
  // Also by address, which many phones share: nobody has signed in yet.
  deletionCheck: { perSecond: 50, burst: 1000 },
  pushStop: { perSecond: 50, burst: 1000 },
  post: { perSecond: 6 / 3600, burst: 10 },
  listPage: { perSecond: 1800 / 3600, burst: 150 },
  listPageDaily: { perSecond: 5000 / 86_400, burst: 5000 },
  // Each message counts its text and MESSAGE_ROW_BYTES.
  messageBytes: { perSecond: (15 * MB) / 86_400, burst: 5 * MB },
  report: { perSecond: 12 / 3600, burst: 60 },
};

/** Counted in the database so that all processes share them. */
export const ATTEMPT_LIMITS = {
  // Many phones share one carrier address, so the limits by address alone are wide.
  signUpByAddress: { attempts: 100, windowMs: HOUR },
  signInByAddress: { attempts: 1000, windowMs: 15 * MINUTE },
  passwordByEmailAndAddress: { attempts: 10, windowMs: 15 * MINUTE },
  passwordByEmail: { attempts: 100, windowMs: HOUR },
  mailByEmail: { attempts: 5, windowMs: HOUR },
  mailByEmailDaily: { attempts: 15, windowMs: DAY },
  mailByMember: { attempts: 10, windowMs: HOUR },
  mailByAddress: { attempts: 100, windowMs: HOUR },
  photoKilobytes: { attempts: 60_000, windowMs: HOUR },
  photoKilobytesDaily: { attempts: 105_000, windowMs: DAY },
  membersReported: { attempts: 30, windowMs: DAY },
  membersReportedByNewAccount: { attempts: 10, windowMs: DAY },
  membersReportedByNewAccountsAtAddress: { attempts: 60, windowMs: DAY },
};

/** What a message's row and index entries take, apart from its text. */
export const MESSAGE_ROW_BYTES = 500;

export const MAX_JSON_BYTES = 128 * 1024;
export const REQUEST_TIMEOUT_MS = 2 * MINUTE;
export const SESSION_LIFETIME_MS = 30 * DAY;
export const DEVICE_KEY_IDLE_MS = 90 * DAY;
export const MAILED_CODE = { lifetimeMs: 10 * MINUTE, wrongTries: 5 };
/** `work` is for a connection, a lock or a statement; `silence` is for any answer at all. */
export const DATABASE_TIMEOUT_MS = { work: 5 * SECOND, silence: 7 * SECOND };
export const MAIL_SENDING = { atOnce: 5, waiting: 1000 };
export const SMTP_TIMEOUT_MS = 30 * SECOND;
export const STOP_TIMEOUT_MS = 8 * SECOND;
export const MAX_GRANTED_POINTS = 1_000_000;

export const PASSWORD_HASHING = { atOnce: 2, waiting: 200 };
export const PHOTO_DECODING = { atOnce: 1, waiting: 100 };
export const UPLOAD_BYTES_IN_MEMORY = { total: 160 * 1024 * 1024, perMember: 40 * 1024 * 1024 };
export const SLOW_UPLOAD_MS = 5 * SECOND;

export const SOCKETS_PER_MEMBER = 20;
export const SOCKET_BUFFER_BYTES = 1024 * 1024;
export const SOCKET_HEARTBEAT_MS = 30 * SECOND;

export const REPORTERS_TO_HIDE = 3;
export const COPIED_MESSAGES = 200;
export const MESSAGES_BEFORE_REPORTED = 10;
/** The console counts open cases up to here, so that a long queue costs no more. */
export const MAX_COUNTED_CASES = 1000;
export const NEW_ACCOUNT_MS = 3 * DAY;
/** For this long, a block or a break does not stop the other member from reporting or blocking. */
export const REPORT_GRACE_MS = HOUR;
export const REPORT_RETENTION_MS = 90 * DAY;

export const GROUP_COMMIT = { size: 500, waiting: 20_000 };
export const JOB_BATCH_SIZE = 100;
