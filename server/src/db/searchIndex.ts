import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from './tables';

// SQLite's index of search texts, which formats/2.ts lays out. PostgreSQL uses its own index without being told.

const TRIGRAM = 3;
/** Numbers and phones begin alike and differ at the end, and the index is slow on what many texts share. */
const TELLING_END = 5;
/** Past this many, reading the shop's texts in order is quicker than fetching each. */
const MOST_CANDIDATES = 1000;

/** A condition that every document with all these words meets, and few others. Undefined for words too short or too common. */
export async function searchCandidates(db: Db, shopId: string, words: string[]): Promise<Expression<SqlBool> | undefined> {
  const ends = words.map((word) => [...word].slice(-TELLING_END)).filter((end) => end.length >= TRIGRAM);
  // The index takes no escapes, and a wildcard would leave it nothing to look up.
  const patterns = ends.map((end) => end.join('')).filter((end) => !/[%_]/.test(end));
  if (patterns.length === 0) return undefined;
  const holdsEnds = sql.join(
    patterns.map((end) => sql`search like ${`%${end}%`}`),
    sql` and `,
  );
  const { rows } = await sql<{ key: string }>`select json_array(created_at, id) as key from (
      select created_at, id from search_waiting where ${holdsEnds} and shop_id = ${shopId}
      union all
      select created_at, id from search_index where ${holdsEnds} and shop_tag like ${shopId.slice(0, TRIGRAM)}
    ) limit ${sql.lit(MOST_CANDIDATES + 1)}`.execute(db);
  if (rows.length > MOST_CANDIDATES) return undefined;
  return sql`(created_at, id) in (select value ->> 0, value ->> 1 from json_each(${`[${rows.map(({ key }) => key).join()}]`}))`;
}

/** Deleting a text only marks its trigrams as gone. This leaves none behind. */
export async function rebuildSearchIndex(db: Db): Promise<void> {
  await sql`insert into search_index (search_index) values ('rebuild')`.execute(db);
}
