import { forfeitPoints, grantPoints } from './ledger.js';
import { refundNoticeRoutes } from './refundNotice.js';

export const points = {
  routes: refundNoticeRoutes,
  deletionPolicy: { ledger: { memberId: 'kept' } },
  async onSignUp(tx, memberId) {
    const { startingPoints } = tx.config;
    if (startingPoints > 0) await grantPoints(tx, memberId, startingPoints, 'starting-points');
  },
  erase: forfeitPoints,
};
