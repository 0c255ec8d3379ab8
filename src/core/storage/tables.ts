import {owe} from './chores';
import type {Sql} from './database';

// DELETE and DROP TABLE read every page of a table, and copy it to the log to
// overwrite it. So they fail on a damaged page, and need as much free space as
// the table. Here a table is only struck from the schema, and its pages go when
// `Database.scrub` compacts the file. Call these inside a transaction.

async function readDefinitions(sql: Sql) {
  return sql.query<{type: string; tableName: string; definition: string}>(
    `SELECT type, tbl_name AS tableName, sql AS definition FROM sqlite_schema
     WHERE name NOT GLOB 'sqlite_*' ORDER BY type <> 'table', rowid`,
  );
}

async function strikeFromSchema(sql: Sql, condition: string) {
  const [row] = await sql.query<{schema_version: number}>(
    'PRAGMA schema_version',
  );
  // The new version makes SQLite read the schema again, also after a rollback.
  await sql.exec(`
    PRAGMA writable_schema = ON;
    DELETE FROM sqlite_schema WHERE ${condition};
    PRAGMA schema_version = ${row!.schema_version + 1};
    PRAGMA writable_schema = RESET;
  `);
}

export async function emptyAllTables(sql: Sql) {
  const definitions = await readDefinitions(sql);
  await strikeFromSchema(sql, 'true');
  await sql.exec(definitions.map(({definition}) => definition).join(';'));
  await owe(sql, 'compaction');
}

/** Replaces a table that no other refers to. `refill` copies from the old one. */
export async function rebuildTable(
  sql: Sql,
  name: string,
  refill: (oldName: string) => Promise<void>,
) {
  const [table, ...indexes] = (await readDefinitions(sql))
    .filter(({tableName}) => tableName === name)
    .map(({definition}) => definition);
  const oldName = `old_${name}`;
  await sql.exec(`ALTER TABLE ${name} RENAME TO ${oldName}; ${table}`);
  await refill(oldName);
  await strikeFromSchema(sql, `tbl_name = '${oldName}'`);
  for (const index of indexes) await sql.exec(index);
  await owe(sql, 'compaction');
}
