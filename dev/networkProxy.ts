import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';

import { EMULATOR_PORTS, LOOPBACK_HOST } from './addresses';

/** `hang` accepts connections and never answers. */
type ProxyMode = 'forward' | 'refuse' | 'hang';

/** A loopback TCP proxy in front of each emulator, which can delay, refuse or ignore traffic. */
export class NetworkProxy {
  readonly ports = { ...EMULATOR_PORTS };
  private mode: ProxyMode = 'forward';
  private readonly servers: Server[] = [];
  private readonly sockets = new Set<Socket>();

  private constructor(private readonly roundTripMs: number) {}

  static async open(roundTripMs = 0): Promise<NetworkProxy> {
    const proxy = new NetworkProxy(roundTripMs);
    for (const name of ['auth', 'firestore', 'functions'] as const) {
      const server = createServer({ noDelay: true }, (client) =>
        proxy.handleConnection(client, EMULATOR_PORTS[name])
      );
      await once(server.listen(0, LOOPBACK_HOST), 'listening');
      proxy.ports[name] = (server.address() as AddressInfo).port;
      proxy.servers.push(server);
    }
    return proxy;
  }

  /** Also drops the open connections. */
  setMode(mode: ProxyMode): void {
    this.mode = mode;
    for (const socket of this.sockets) socket.destroy();
  }

  closeProxy(): void {
    this.setMode('refuse');
    for (const server of this.servers) server.close();
  }

  private handleConnection(client: Socket, port: number): void {
    this.trackSocket(client);
    if (this.mode === 'refuse') client.once('data', () => client.resetAndDestroy());
    if (this.mode !== 'forward') return;

    const upstream = connect({ port, host: LOOPBACK_HOST, noDelay: true });
    this.trackSocket(upstream);
    this.forwardData(client, upstream);
    this.forwardData(upstream, client);
  }

  private trackSocket(socket: Socket): void {
    this.sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => this.sockets.delete(socket));
  }

  private forwardData(source: Socket, destination: Socket): void {
    const delayMs = this.roundTripMs / 2;
    source.on('data', (chunk) => setTimeout(() => destination.write(chunk), delayMs));
    source.on('close', () => setTimeout(() => destination.end(), delayMs));
  }
}
