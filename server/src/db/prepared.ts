import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

/** Stands for one of the values while a query is built. */
class Slot {
  constructor(readonly name: string) {}
}

/**
 * For the queries of every request: builds the SQL once for each kind of database and set of names,
 * and afterwards only fills the values in. `build` must use each value as a parameter and never look at it.
 */
export function prepared<V extends object, R>(build: (db: Db, values: V) => Compilable<R>): (db: Db, values: V) => Promise<R[]> {
  const built = new Map<string, CompiledQuery<R>>();
  return async (db, values) => {
    const names = Object.keys(values);
    const key = `${db.getExecutor().adapter.constructor.name} ${names}`;
    let query = built.get(key);
    if (!query) {
      const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
      built.set(key, (query = build(db, slots as V).compile()));
    }
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name as keyof V] : value));
    return (await db.executeQuery<R>({ ...query, parameters })).rows;
  };
}
