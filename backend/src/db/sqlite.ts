import Database from 'better-sqlite3';

export type Sqlite = Database.Database;

/** A new file in a map's folder. Nothing reads it until the import commits, so it needs no journal. */
export function createMapFile(path: string, schema: string): Sqlite {
  const db = new Database(path);
  db.pragma('journal_mode = OFF');
  db.pragma('synchronous = OFF');
  db.exec(schema);
  return db;
}

export function openMapFile(path: string): Sqlite {
  return new Database(path, { readonly: true, fileMustExist: true });
}
