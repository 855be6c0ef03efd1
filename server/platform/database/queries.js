import { sql } from 'kysely';

/** Ends a statement whose result nobody reads, so that a transaction need not wait for it. */
export const SEND_AHEAD = '/* send ahead */';

class Placeholder {
  constructor(name) {
    this.name = name;
  }

  fill(values) {
    const value = values[this.name];
    return Array.isArray(value) ? JSON.stringify(value) : value;
  }
}

const param = (name) => sql.val(new Placeholder(name));

/**
 * A query that is built once, for paths where building costs more than running.
 * `build` marks each value with `param(name)`; the result runs as `query(ctx, values)`.
 */
export function prepared(build) {
  const compiledFor = new Map();
  return async (ctx, values) => {
    const { db, dialect } = ctx;
    if (!compiledFor.has(dialect)) {
      compiledFor.set(dialect, build({ db, dialect, param }).compile());
    }
    const compiled = compiledFor.get(dialect);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? value.fill(values) : value,
    );
    // Spreading the frozen original would cost more than all the rest of this.
    const { query, queryId, sql: text } = compiled;
    const { rows } = await db.executeQuery({ query, queryId, sql: text, parameters });
    return rows;
  };
}

/** The statement would drop such a field, and nothing would say so. */
function refuseUnknownFields(row, columns) {
  const unknown = Object.keys(row).find((field) => !Object.hasOwn(columns, field));
  if (unknown) throw new Error(`"${unknown}" is not among this batch's columns.`);
}

/**
 * One statement for any number of rows, which `build` reads as the table `batch`.
 * The result runs as `query(ctx, rows, otherValues)`.
 */
export function batchQuery(columns, build) {
  const query = prepared((tools) => {
    const batch = tools.dialect.rowsOf(tools.param('rows'), columns).as('batch');
    return build({ ...tools, batch });
  });
  return async (ctx, rows, values) => {
    for (const row of rows) refuseUnknownFields(row, columns);
    return rows.length === 0 ? [] : query(ctx, { ...values, rows });
  };
}

/** A batch that gives nothing back. In a transaction its failure may show only at a later statement. */
export function batchWrite(columns, build) {
  return batchQuery(columns, (tools) => build(tools).modifyEnd(sql.raw(SEND_AHEAD)));
}

/** `uniqueKey` names the columns on which two batches could collide, and so must go in one order. */
export function batchInsert(table, columns, uniqueKey = []) {
  const names = Object.keys(columns);
  return batchWrite(columns, ({ db, batch }) => {
    const rows = db.selectFrom(batch).select(names);
    const inOrder = uniqueKey.reduce((query, column) => query.orderBy(column), rows);
    return db.insertInto(table).columns(names).expression(inOrder);
  });
}

/** The right side of `in`, as one parameter however long the list. */
export function anyOf(ctx, strings) {
  return ctx.dialect.valuesOf(JSON.stringify(strings));
}

export function byKey(rows, key = 'id') {
  return new Map(rows.map((row) => [row[key], row]));
}
