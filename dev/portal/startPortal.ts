import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import type { DataSet } from '../data/dataSet';
import { parseRules, type Rule } from './behaviour';
import { control, CONTROL_PATH, type PortalState } from './control';
import { gatewayReply } from './gateway';
import { PHOTO_PATH, photoReply } from './photos';
import { send, textReply } from './replies';
import { createRoutes } from './routes';
import { serveCall } from './serveCall';
import type { LoggedRequest } from './types';

interface PortalOptions {
  data: Partial<DataSet>;
  port?: number;
  host?: string;
  /** A folder to serve from the same origin, outside the log and the rules. */
  site?: string;
}

export interface Portal {
  /** The origin, with no closing slash. */
  address: string;
  /** Calls to the providers, oldest first. The list is live: copy it to keep a moment of it. */
  requests: readonly LoggedRequest[];
  clearRequests(): void;
  setData(data: Partial<DataSet>): void;
  setBehaviour(rules: readonly Rule[]): void;
  close(): Promise<void>;
}

export async function startPortal(options: PortalOptions): Promise<Portal> {
  const { port = 0, host = '127.0.0.1', site } = options;
  const state: PortalState = { rules: [], requests: [] };
  const serveSite = site === undefined ? undefined : sirv(site, { etag: true });
  let routes = createRoutes(options.data);

  async function serve(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(`http://${request.headers.host}${request.url}`);
    const path = url.pathname;
    // Comes before CORS is allowed, so that other sites in the browser cannot steer the portal.
    if (path.startsWith(CONTROL_PATH)) return send(response, await control(request, path, state));

    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    if (request.method === 'OPTIONS') return send(response, textReply(204, ''));

    const operation = routes.get(path);
    if (operation && request.method === 'GET')
      return serveCall({ operation, url }, response, state);
    if (path.startsWith(PHOTO_PATH)) return send(response, photoReply(path));
    if (serveSite) return serveSite(request, response);
    send(response, gatewayReply('noService', 'json'));
  }

  const server = createServer((request, response) => {
    serve(request, response).catch((error) => send(response, textReply(500, String(error))));
  });
  // Closing an idle connection just as a caller reuses it would be a fault that no rule asked for.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');

  return {
    address: `http://${host}:${(server.address() as AddressInfo).port}`,
    requests: state.requests,
    clearRequests() {
      state.requests.length = 0;
    },
    setData(data) {
      routes = createRoutes(data);
    },
    setBehaviour(rules) {
      state.rules = parseRules(rules);
    },
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
