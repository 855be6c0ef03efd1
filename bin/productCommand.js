import { OperatorError } from '../server/platform/errors.js';
import {
  listAllProducts,
  productFields,
  putOnSale,
  retireProduct,
} from '../server/points/products.js';
import { runOnData } from './running.js';

const describeProduct = ({ storeSku, points, priceLabel, active }) =>
  [storeSku, points, priceLabel, active ? 'on sale' : 'retired'].join('\t');

/** Makes the change beside any running server, then prints the products as they now stand. */
function changeProducts(change) {
  return runOnData(async (ctx) => {
    await change?.(ctx);
    return (await listAllProducts(ctx)).map(describeProduct).join('\n');
  });
}

function setProduct(storeSku, points, priceLabel) {
  const { data, error } = productFields.safeParse({ storeSku, points, priceLabel });
  if (!error) return changeProducts((ctx) => putOnSale(ctx, data));
  const [{ path, message }] = error.issues;
  const argument = { storeSku: 'SKU', points: 'POINTS', priceLabel: 'PRICE' }[path[0]];
  throw new OperatorError(`${argument} ${message}.`);
}

function retire(storeSku) {
  return changeProducts(async (ctx) => {
    if (await retireProduct(ctx, storeSku.trim())) return;
    throw new OperatorError(`There is no product "${storeSku}". See "product list".`);
  });
}

export function addProductCommand(program) {
  const product = program.command('product').description('set what the Point Shop sells');
  product
    .command('list')
    .description('show every product')
    .action(() => changeProducts());
  product
    .command('set <SKU> <POINTS> <PRICE>')
    .description('put a product on sale, or change it; PRICE is the label that members see')
    .action(setProduct);
  product
    .command('retire <SKU>')
    .description('take a product off sale; receipts for it are still credited')
    .action(retire);
}
