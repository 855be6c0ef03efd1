import { v7 } from 'uuid';

/** Unguessable, and ordered by time so that new rows land together at the end of an index. */
export function newId() {
  // Without this argument, the library would count up from the last id within a millisecond.
  return v7({});
}
