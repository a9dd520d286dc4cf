import pLimit from 'p-limit';

import { failureKindOf, SourceFailure } from '@/services/failure';

import type { Envelope } from './envelope';
import { plainKey, toQuery, type Params } from './query';
import { createRefusals } from './refusals';
import { readReply, type Page } from './reply';
import { fetchReply } from './transport';

/** One data set of data.go.kr. */
export interface Service {
  /** The shared gateway unless given. */
  origin?: string;
  path: string;
  /** Sent with every call. */
  params: Params;
  /** The national services' envelope unless given. */
  envelope?: Envelope;
}

export interface Call {
  service: Service;
  operation: string;
  params?: Params;
  /** Drops the call if it has not been sent. A sent call has spent its quota, so it completes. */
  signal?: AbortSignal;
}

export interface Portal {
  get(call: Call): Promise<Page>;
  forgetRefusals(): void;
}

export interface PortalOptions {
  /** In either of the two forms that the portal shows. */
  serviceKey: string;
  /** An origin to call in place of the portal's own. */
  address?: string;
  timeoutMs?: number;
}

const GATEWAY = 'https://apis.data.go.kr';
const TIMEOUT_MS = 10_000;
const CALLS_AT_ONCE = 6;
const BUSY_PAUSES_MS = [500, 1000];

export function createPortal(options: PortalOptions): Portal {
  const { address, timeoutMs = TIMEOUT_MS } = options;
  const serviceKey = plainKey(options.serviceKey);
  const inTurn = pLimit(CALLS_AT_ONCE);
  const refusals = createRefusals();

  function throwIfDropped({ service, signal }: Call): void {
    if (signal?.aborted) throw new SourceFailure('incomplete');
    refusals.throwIfRefused(service.path);
  }

  async function send(call: Call): Promise<Page> {
    throwIfDropped(call);
    const { service, operation, params } = call;
    const origin = address ?? service.origin ?? GATEWAY;
    const query = toQuery({ serviceKey, ...service.params, ...params });
    try {
      const reply = await fetchReply(`${origin}${service.path}/${operation}?${query}`, timeoutMs);
      return readReply(reply, service.envelope);
    } catch (error) {
      refusals.note(service.path, failureKindOf(error));
      throw error;
    }
  }

  async function get(call: Call, attempt: number = 0): Promise<Page> {
    throwIfDropped(call);
    try {
      return await inTurn(send, call);
    } catch (error) {
      const pauseMs = BUSY_PAUSES_MS[attempt];
      if (failureKindOf(error) !== 'busy' || pauseMs === undefined) throw error;
      await new Promise((resolve) => setTimeout(resolve, pauseMs));
      return get(call, attempt + 1);
    }
  }

  return { get, forgetRefusals: refusals.forget };
}
