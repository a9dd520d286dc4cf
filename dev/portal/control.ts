import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { parseRules, type Rule } from './behaviour';
import { jsonReply, textReply } from './replies';
import type { LoggedRequest, Reply } from './types';

export const CONTROL_PATH = '/control';

export interface PortalState {
  rules: Rule[];
  readonly requests: LoggedRequest[];
}

const USAGE = `GET or PUT ${CONTROL_PATH}/behaviour, with rules such as [{"mode":"slow"}]
GET or DELETE ${CONTROL_PATH}/requests
`;

export async function control(
  request: IncomingMessage,
  path: string,
  state: PortalState,
): Promise<Reply> {
  switch (`${request.method} ${path.slice(CONTROL_PATH.length)}`) {
    case 'GET /behaviour':
      return jsonReply(200, state.rules);
    case 'PUT /behaviour':
      try {
        state.rules = parseRules(await json(request));
        return jsonReply(200, state.rules);
      } catch (error) {
        return textReply(400, `${(error as Error).message}\n\n${USAGE}`);
      }
    case 'GET /requests':
      return jsonReply(200, state.requests);
    case 'DELETE /requests':
      state.requests.length = 0;
      return jsonReply(200, state.requests);
    default:
      return textReply(404, USAGE);
  }
}
