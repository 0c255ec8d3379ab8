import type {Sql} from './database';

type Settings = {
  /** The boundary edition from which the visits and badges were derived. */
  edition: string;
  lastExportAt: number;
};

export async function readSetting<Name extends keyof Settings>(
  sql: Sql,
  name: Name,
): Promise<Settings[Name] | null> {
  const [row] = await sql.query<{value: Settings[Name]}>(
    'SELECT value FROM settings WHERE name = ?',
    name,
  );
  return row?.value ?? null;
}

export async function writeSetting<Name extends keyof Settings>(
  sql: Sql,
  name: Name,
  value: Settings[Name],
) {
  await sql.run(
    'INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)',
    name,
    value,
  );
}
