/** Every row of every table, to prove that something changed all or nothing of what it should. */
export async function dumpTables(db) {
  const tables = {};
  for (const { name } of await db.query("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    tables[name] = await db.query(`SELECT * FROM ${name} ORDER BY 1, 2`);
  }
  return tables;
}
