import { changeBalances, grantPoints } from './ledger.js';
import { routes } from './routes.js';

export const points = {
  routes,
  deletionPolicy: { ledger: { memberId: 'kept' } },
  async onSignUp(tx, memberId) {
    const { startingPoints } = tx.config;
    if (startingPoints > 0) await grantPoints(tx, memberId, startingPoints, 'starting-points');
  },
  async erase(tx, { id, pointBalance }) {
    if (pointBalance === 0) return;
    await changeBalances(tx, [
      { memberId: id, delta: -pointBalance, reason: 'admin', refId: 'forfeit' },
    ]);
  },
};
