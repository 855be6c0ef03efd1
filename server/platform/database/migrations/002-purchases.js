import { index, key, required, startsAt } from '../columns.js';

// What a new installation sells, until the operator's `product` command says otherwise.
const FIRST_PRODUCTS = [
  { storeSku: 'points_100', points: 100, priceLabel: '₩2,200' },
  { storeSku: 'points_300', points: 300, priceLabel: '₩5,500' },
  { storeSku: 'points_650', points: 650, priceLabel: '₩11,000' },
  { storeSku: 'points_1400', points: 1400, priceLabel: '₩22,000' },
];

export async function up(db, text) {
  await db.schema
    .createTable('products')
    .addColumn('storeSku', text, key)
    .addColumn('points', 'integer', required)
    .addColumn('priceLabel', text, required)
    .addColumn('active', 'integer', startsAt(1))
    .execute();
  await index(db, 'products', 'productsOnSale', ['active', 'points', 'storeSku']).execute();
  await db.insertInto('products').values(FIRST_PRODUCTS).execute();

  // A row without a member is a refund that was announced before anybody brought its receipt.
  await db.schema
    .createTable('purchases')
    .addColumn('id', text, key)
    .addColumn('store', text, required)
    .addColumn('transactionId', text, required)
    .addColumn('memberId', text, (column) => column.references('members.id'))
    .addColumn('storeSku', text)
    .addColumn('points', 'bigint', startsAt(0))
    .addColumn('refundedShare', 'integer', startsAt(0))
    .addColumn('refundStatedAt', 'bigint', startsAt(0))
    .addColumn('pointsTakenBack', 'bigint', startsAt(0))
    .addColumn('consumeDueAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('onePurchasePerTransaction', ['store', 'transactionId'])
    .execute();
  await index(db, 'purchases', 'purchasesToConsume', ['consumeDueAt'])
    .where('consumeDueAt', 'is not', null)
    .execute();
}
