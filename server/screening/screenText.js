import { Refusal } from '../platform/errors.js';
import { findContactDetails } from './contactDetails.js';
import { fold } from './folding.js';
import { findObjectionable } from './objectionable.js';

const COMPLAINTS = {
  objectionable: 'holds abuse or sexual solicitation',
  contact_details: 'holds a phone number, messenger id or chat link',
};

/**
 * Checks cleaned text that strangers will be shown. Gives null, or the refusal to throw, whose
 * `match` is the part to change. It reads no data, so call it before any transaction.
 */
export function screenText(field, text, { allowContactDetails = false } = {}) {
  const folded = fold(text);
  function refusal(reason, found) {
    if (!found) return null;
    const match = text.slice(found.start, found.end);
    return new Refusal('invalid', `${field}: ${COMPLAINTS[reason]}`, { field, reason, match });
  }

  return (
    refusal('objectionable', findObjectionable(folded)) ??
    (allowContactDetails ? null : refusal('contact_details', findContactDetails(folded)))
  );
}
