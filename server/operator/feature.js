import { attachMetrics, countMessages } from './metrics.js';

export const operator = {
  attach: attachMetrics,
  onMessagesStored: countMessages,
};
