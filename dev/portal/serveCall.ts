import type { ServerResponse } from 'node:http';

import { answer } from './answer';
import { delayOf, ruleFor } from './behaviour';
import type { PortalState } from './control';
import { send } from './replies';
import type { LoggedRequest, Operation } from './types';

const now = (): number => performance.timeOrigin + performance.now();

/** Logs a call to a provider, and answers it when and how the rules say. */
export function serveCall(
  { operation, url }: { operation: Operation; url: URL },
  response: ServerResponse,
  state: PortalState,
): void {
  const { serviceKey: key, ...params } = Object.fromEntries(url.searchParams);
  const logged: LoggedRequest = {
    service: operation.service.name,
    operation: operation.name,
    params,
    status: null,
    bytes: 0,
    startedAt: now(),
    endedAt: null,
  };
  state.requests.push(logged);
  response.on('close', () => (logged.endedAt ??= now()));

  const rule = ruleFor(state.rules, operation);
  if (rule.mode === 'timeout') return;

  const timer = setTimeout(() => {
    if (rule.mode === 'dropped') return response.destroy();
    const reply = answer({ operation, key, params, origin: url.origin }, rule);
    logged.status = reply.status;
    logged.bytes = Buffer.byteLength(reply.body);
    // Stamped before sending, or the caller's next request could seem to overlap this one.
    logged.endedAt = now();
    send(response, reply);
  }, delayOf(rule));
  response.on('close', () => clearTimeout(timer));
}
