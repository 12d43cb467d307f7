import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

/** Stands for one of the values while a query is built. */
class Slot {
  constructor(readonly name: string) {}
}

/**
 * For the queries of every request: builds the SQL once for each kind of database, and afterwards only fills the values in.
 * `build` must use each value as a parameter and never look at it, and each call must give the same names.
 */
export function prepared<V extends object, R>(build: (db: Db, values: V) => Compilable<R>): (db: Db, values: V) => Promise<R[]> {
  const byDialect = new Map<unknown, CompiledQuery<R>>();
  return async (db, values) => {
    const dialect = db.introspection.constructor;
    let query = byDialect.get(dialect);
    if (!query) {
      const slots = Object.fromEntries(Object.keys(values).map((name) => [name, new Slot(name)]));
      byDialect.set(dialect, (query = build(db, slots as V).compile()));
    }
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name as keyof V] : value));
    return (await db.executeQuery<R>({ ...query, parameters })).rows;
  };
}
