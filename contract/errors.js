/** Every error code with its HTTP status. The app shows its own translation of each. */
export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  not_enough_points: 402,
  forbidden: 403,
  under_age: 403,
  setup_incomplete: 403,
  suspended: 403,
  blocked: 403,
  partner_deleted: 403,
  partner_removed: 403,
  age_apart: 403,
  not_found: 404,
  email_taken: 409,
  birth_date_locked: 409,
  client_id_reused: 409,
  receipt_used: 409,
  purchase_pending: 409,
  too_large: 413,
  not_jpeg: 415,
  receipt_invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** The same request may succeed later; every other refusal is final. */
export const RETRYABLE_ERRORS = ['rate_limited', 'internal', 'unavailable'];
