import { accountJourneys } from './accountJourneys.js';
import { memberJourneys } from './memberJourneys.js';
import { phoneJourneys } from './phoneJourneys.js';
import { stateJourneys } from './stateJourneys.js';

/** Every screen and overlay, in each of its states. A journey adds the members that it needs. */
export const JOURNEYS = {
  ...memberJourneys,
  ...accountJourneys,
  ...stateJourneys,
  ...phoneJourneys,
};
