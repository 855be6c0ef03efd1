import { ageGroupOf, ageOn } from '../../contract/age.js';
import { FOREVER, isSuspended } from '../members/suspension.js';
import { isBlocked } from './pairs.js';

export const isRemoved = (member) => member.suspendedUntil === FOREVER;

/** Whether one is an adult on this date and the other is not. A deleted member has no birth date. */
export function isAgeApart(birthDates, date) {
  if (birthDates.includes(null)) return false;
  const [one, other] = birthDates.map((birthDate) => ageGroupOf(ageOn(birthDate, date)));
  return one !== other;
}

/** A room keeps its partner's main photo through a break, unlike their profile. */
export function showsPartnerPhoto(ctx, { room, partner, ageApart }) {
  return !isBlocked(room) && !ageApart && partner.hiddenBy === null && !isSuspended(ctx, partner);
}
