import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** A loopback TCP proxy to PostgreSQL. Stopping and starting it simulates a database restart. */
export class DatabaseProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) => this.forwardConnection(socket));
  private port = 0;

  constructor(private readonly databaseUrl: string) {}

  /** Returns the database URL through the proxy, which is the same after a restart. */
  async startListening(): Promise<string> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
    const url = new URL(this.databaseUrl);
    url.searchParams.set('host', '127.0.0.1');
    url.searchParams.set('port', String(this.port));
    return url.href;
  }

  async stopListening(): Promise<void> {
    for (const socket of this.sockets) socket.destroy();
    await once(this.server.close(), 'close');
  }

  /** Stops reading from every connection, as a paused database does. */
  pauseConnections(): void {
    for (const socket of this.sockets) socket.unpipe();
  }

  private forwardConnection(socket: Socket): void {
    // An unconnected Client resolves the address with pg's own defaults.
    const { host, port } = new Client(this.databaseUrl);
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    this.sockets.add(socket);
    pipeline(socket.setNoDelay(), upstream.setNoDelay(), socket, () => this.sockets.delete(socket));
  }
}
