import initSqlJs, {type Database, type SqlValue} from 'sql.js';

let database: Database;
let isOpen = false;

function execute(_name: string, query: string, parameters?: SqlValue[]) {
  const statement = database.prepare(query, parameters);
  try {
    const results = [];
    while (statement.step()) {
      results.push(statement.getAsObject());
    }
    return {results};
  } finally {
    statement.free();
  }
}

/** Replaces only nitro-sqlite's native object, so its JavaScript queue and transactions run. */
export const nativeSqliteMock = {
  open: jest.fn(() => {
    if (isOpen) {
      throw new Error('DatabaseAlreadyOpen');
    }
    isOpen = true;
  }),
  close() {
    if (!isOpen) {
      throw new Error('DatabaseNotOpen');
    }
    isOpen = false;
  },
  execute,
  executeAsync: async (...parameters: Parameters<typeof execute>) =>
    execute(...parameters),
};

export const NitroModules = {createHybridObject: () => nativeSqliteMock};

export async function resetNativeDatabase() {
  database = new (await initSqlJs()).Database();
}
