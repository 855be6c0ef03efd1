import { sql } from 'kysely';
import { FOREVER } from '../members/suspension.js';
import { isRoomRefunded } from '../points/ledger.js';
import { earnsRefund } from './refunds.js';

const roomRefunds = sql`(select * from ledger where reason = 'refund'
  and not exists (select 1 from purchases where purchases.id = ledger."refId")) as refund`;

/** For `check`. Each query selects the `id` of whatever has the fault that names it. */
export const REFUND_AUDITS = {
  'Rooms that were refunded more than once, or not as they were charged': sql`
    select id from (
      select "refId" as id, "memberId", delta, 1 as refunds from ${roomRefunds}
      union all select "refId", "memberId", delta, 0 from ledger where reason = 'first_message'
    ) as entries group by id, "memberId"
    having sum(refunds) > 1 or (sum(refunds) = 1 and sum(delta) != 0)`,

  'Rooms that were refunded without cause': sql`
    select "refId" as id from ${roomRefunds} where 0 = (
      select count(departures.id) from rooms
      left join departures on departures.cause = refund.cause and ${earnsRefund}
      where rooms.id = refund."refId" group by rooms.id)`,

  // A payer who has ever departed may rightly have had no refund.
  'Rooms that are owed a refund': sql`
    select rooms.id from rooms join members as payer on payer.id = rooms."openerId"
    where exists (select 1 from departures where settled = 1 and ${earnsRefund})
      and not (${isRoomRefunded})
      and payer."deletedAt" is null and payer."suspendedUntil" != ${FOREVER}
      and not exists (select 1 from departures where "memberId" = payer.id)`,

  'Rooms that are wrong about their answer': sql`
    select id from rooms where closed = 0 and coalesce("answeredSeq", 0) != coalesce((
      select seq from messages where "roomId" = rooms.id and "senderId" != rooms."openerId"
      order by seq limit 1), 0)`,
};
