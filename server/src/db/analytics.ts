import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from './tables';

const TOP = 10;

export interface Scope {
  shopId: string;
  /** The range takes in `from` and leaves out `until`. */
  from: number;
  until: number;
  /** Only this member's quotations. */
  uid?: string;
}

export interface Earner {
  id: string;
  /** The JSON of the product or customer as it is now, if the shop has it. */
  doc: string | null;
  /** The name on the quotations' lines, for a product that the shop does not have. */
  quotedName: string | null;
  value: number;
}

export interface QuarterHour {
  start: number;
  value: number;
}

function reached(column: 'sent_at' | 'accepted_at', { shopId, from, until, uid }: Scope): Expression<SqlBool> {
  const at = sql.ref(`q.${column}`);
  return sql`q.shop_id = ${shopId} and ${at} >= ${from} and ${at} < ${until} ${uid ? sql`and q.created_by = ${uid}` : sql``}`;
}

function earned(scope: Scope): Expression<SqlBool> {
  return sql`${reached('accepted_at', scope)}
    and q.id not in (select quotation_id from purchase_orders where shop_id = ${scope.shopId} and status = 'cancelled')`;
}

export function sentFigures(db: Db, scope: Scope): Promise<{ count: number; accepted: number; value: number }> {
  return db
    .selectFrom('quotations as q')
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`count(accepted_at)`.as('accepted'),
      sql<number>`coalesce(sum(total), 0)`.as('value'),
    ])
    .where(reached('sent_at', scope))
    .executeTakeFirstOrThrow();
}

/** Every time zone's day begins on a quarter of an hour, so these sums can be added up into any shop's days. Oldest first. */
export function revenueByQuarterHour(db: Db, scope: Scope): Promise<QuarterHour[]> {
  return db
    .selectFrom('quotations as q')
    .select([sql<number>`accepted_at / 900000 * 900000`.as('start'), sql<number>`sum(taxable)`.as('value')])
    .where(earned(scope))
    .groupBy('start')
    .orderBy('start')
    .execute();
}

async function top(
  db: Db,
  table: 'products' | 'customers',
  shopId: string,
  sums: RawBuilder<unknown>,
  quotedName: RawBuilder<unknown> = sql`null`,
): Promise<Earner[]> {
  const { rows } = await sql<Earner>`
    select best.id, named.doc, case when named.id is null then (${quotedName}) end as "quotedName", best.value
    from (${sums} order by value desc, id limit ${sql.lit(TOP)}) best
    left join ${sql.table(table)} named on named.id = best.id and named.shop_id = ${shopId}
    order by best.value desc, best.id`.execute(db);
  return rows;
}

export function bestProducts(db: Db, scope: Scope): Promise<Earner[]> {
  const sales = sql`quotations q join sales s on s.quotation_id = q.id where ${earned(scope)}`;
  const sums = sql`select s.product_id as id, sum(s.value) as value from ${sales} group by s.product_id`;
  return top(db, 'products', scope.shopId, sums, sql`select max(s.name) from ${sales} and s.product_id = best.id`);
}

export function bestCustomers(db: Db, scope: Scope): Promise<Earner[]> {
  const sums = sql`select q.customer_id as id, sum(q.taxable) as value
    from quotations q where ${earned(scope)} group by q.customer_id`;
  return top(db, 'customers', scope.shopId, sums);
}
