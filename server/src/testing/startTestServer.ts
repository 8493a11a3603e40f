import type { AudioAnalyzer } from '@thrum/analyzer/pool';
import { createServer, type ServerOptions } from '../createServer';
import { createTestDatabase, type TestDatabase } from './createTestDatabase';

const stubAnalyzer: AudioAnalyzer = {
  analyzeAudio: async () => ({ status: 'unreadable' }),
  convertAudio: async (wavBytes) => ({ wavBytes, isTruncated: false }),
};

interface TestServerOptions extends Partial<ServerOptions> {
  /** The database of another test server, which closing this one does not drop. */
  database?: TestDatabase;
}

export interface TestServer {
  url: string;
  database: TestDatabase;
  close(): Promise<void>;
}

/** Starts a server on a free loopback port. By default it has a new database and a stub analyzer. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = options.database ?? (await createTestDatabase());
  const server = await createServer({
    receiptSecret: 'test',
    databaseUrl: database.url,
    publicUrl: 'http://127.0.0.1',
    analyzer: stubAnalyzer,
    ...options,
    rateLimits: { signUpsPerAddress: 1_000_000, ...options.rateLimits },
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    database,
    close: async () => {
      await server.close();
      if (options.database === undefined) await database.dropDatabase();
    },
  };
}
