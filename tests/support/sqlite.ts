import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** A real SQLite engine in memory, behind the calls that the app makes on expo-sqlite. */
export const openEngine = async (bytes?) => {
  const { Database } = await initSqlJs();
  const engine = new Database(bytes);
  return {
    execAsync: async (sql) => void engine.exec(sql),
    runAsync: async (sql, params) => ({ changes: engine.run(sql, params).getRowsModified() }),
    getAllAsync: async (sql, params) => {
      const statement = engine.prepare(sql, params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    /** The file as it would be on disk, to open again as after a restart. */
    export: () => engine.export(),
  };
};
