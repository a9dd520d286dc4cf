import type { z } from 'zod';

import { SourceFailure } from '@/services/failure';

import { errorEnvelope, standardEnvelope, type Envelope } from './envelope';
import { kindOfCode, kindOfUncoded } from './errors';
import type { Reply } from './transport';

export interface Page {
  rows: unknown[];
  /** Rows on all pages. */
  totalCount: number;
}

const SUCCESS = 0;
const NO_DATA = 3;

/** Errors can come as XML although JSON was asked for. */
const XML_CODE = /<(?:returnReasonCode|resultCode)>\s*(\d+)\s*</;

function unwrap(body: string, envelope: Envelope): z.output<Envelope> | undefined {
  try {
    const json: unknown = JSON.parse(body);
    return envelope.safeParse(json).data ?? errorEnvelope.safeParse(json).data;
  } catch {
    const code = XML_CODE.exec(body)?.[1];
    return code === undefined ? undefined : { code: Number(code) };
  }
}

/** The body decides before the status, since errors also arrive under HTTP 200. */
export function readReply({ status, body }: Reply, envelope: Envelope = standardEnvelope): Page {
  const { code, rows = [], totalCount } = unwrap(body, envelope) ?? {};
  if (code !== undefined && code !== SUCCESS && code !== NO_DATA) {
    throw new SourceFailure(kindOfCode(code));
  }
  if (status < 300 && code === NO_DATA) return { rows: [], totalCount: 0 };
  if (status < 300 && totalCount !== undefined) return { rows, totalCount };
  throw new SourceFailure(kindOfUncoded(status, body));
}
