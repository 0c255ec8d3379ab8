import Sqlite from 'better-sqlite3';

// expo-sqlite's native module over real SQLite. Its own JavaScript runs unchanged.

export const disk = {
  folder: '',
  /** Called before each statement. Throw from it to make one fail. */
  beforeStatement: (_sql: string) => {},
  open: new Set<Sqlite.Database>(),
};

class NativeStatement {
  statement!: Sqlite.Statement<unknown[], unknown[]>;
  private rows: unknown[][] = [];

  async runAsync(_: unknown, params: Record<string, unknown>) {
    const {statement} = this;
    disk.beforeStatement(statement.source);
    const values = Object.values(params);
    if (statement.reader) this.rows = statement.raw().all(values);
    else statement.run(values);
    return {lastInsertRowId: 0, changes: 0, firstRowValues: this.rows[0] ?? []};
  }
  async getAllAsync() {
    return this.rows.slice(1);
  }
  async getColumnNamesAsync() {
    const {statement} = this;
    return statement.reader ? statement.columns().map(({name}) => name) : [];
  }
  async finalizeAsync() {}
}

class NativeDatabase {
  private db!: Sqlite.Database;
  constructor(private path: string) {}

  async initAsync() {
    // expo-sqlite sets no busy timeout, and leaves the defensive mode off.
    this.db = new Sqlite(this.path, {timeout: 0}).unsafeMode(true);
    disk.open.add(this.db);
  }
  async execAsync(sql: string) {
    disk.beforeStatement(sql);
    this.db.exec(sql);
  }
  async prepareAsync(target: NativeStatement, sql: string) {
    target.statement = this.db.prepare(sql);
  }
  async closeAsync() {
    this.db.close();
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  get defaultDatabaseDirectory() {
    return disk.folder;
  },
  async ensureDatabasePathExistsAsync() {},
};
