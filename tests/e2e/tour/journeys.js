import { accountJourneys } from './accountJourneys.js';
import { firstMessageJourneys } from './firstMessageJourneys.js';
import { memberJourneys } from './memberJourneys.js';
import { moderationJourneys } from './moderationJourneys.js';
import { phoneJourneys } from './phoneJourneys.js';
import { roomJourneys } from './roomJourneys.js';
import { stateJourneys } from './stateJourneys.js';

/** Every screen and overlay, in each of its states. A journey adds the members that it needs. */
export const JOURNEYS = {
  ...memberJourneys,
  ...accountJourneys,
  ...firstMessageJourneys,
  ...roomJourneys,
  ...moderationJourneys,
  ...stateJourneys,
  ...phoneJourneys,
};
