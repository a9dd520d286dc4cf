import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

interface ReplyServer {
  address: string;
  close(): void;
}

/** Answers with the very bytes that it is given, which the local portal cannot be made to do. */
export async function startReplyServer(listener: RequestListener): Promise<ReplyServer> {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
