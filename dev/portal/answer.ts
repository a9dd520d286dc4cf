import { LIMITS } from '@/domain/limits';

import type { Mode, Rule } from './behaviour';
import { gatewayReply, keyError, olderGatewayReply } from './gateway';
import { pageOf, withDamage } from './paging';
import { checkForms, invalidParam } from './params';
import { documentReply, textReply, type Format } from './replies';
import type { Operation, Params, Refusal, Reply } from './types';

interface Call {
  operation: Operation;
  key: string | undefined;
  params: Params;
  /** The portal's address as the caller knows it. */
  origin: string;
}

const COUNT = /^[1-9]\d*$/;
const SERVER_ERROR = textReply(500, 'Internal Server Error');
const SIGN_IN_PAGE =
  '<!DOCTYPE html><html><head><title>Wi-Fi</title></head><body>Sign in to connect.</body></html>';

/** Faults that strike before the request reaches the provider. */
const INTERCEPTS: Partial<Record<Mode, (format: Format) => Reply>> = {
  http500: () => SERVER_ERROR,
  http504: (format) => gatewayReply('timeout', format),
  http403: (format) => gatewayReply('unknownKey', format),
  http429: (format) => gatewayReply('quota', format),
  perSecondLimit: (format) => gatewayReply('perSecond', format),
  xmlError: () => olderGatewayReply('quota'),
  plainText: () => textReply(200, 'Unexpected errors'),
  captivePortal: () => textReply(200, SIGN_IN_PAGE, 'text/html'),
};

function refusalOf({ operation, params }: Call, mode: Mode): Refusal | undefined {
  if (mode === 'errorUnder200') return { code: '02', message: 'DB_ERROR' };
  if (mode === 'originRefused' && params.foodOriginCd) return invalidParam('foodOriginCd');
  return operation.check?.(params) ?? checkForms(params, { pageNo: COUNT, numOfRows: COUNT });
}

function providerReply(call: Call, rule: Rule, format: Format): Reply {
  const { operation, params, origin } = call;
  const refusal = refusalOf(call, rule.mode);
  if (refusal) return documentReply(200, operation.service.wrapRefusal(refusal), format);

  const page = pageOf(operation, params, rule.mode);
  if (rule.mode === 'failOnPage2' && page.pageNo > 1) return SERVER_ERROR;
  const rows = page.rows.map((row) => operation.present(row, origin));
  const document = operation.service.wrapPage(withDamage({ ...page, rows }, rule));
  const reply = documentReply(200, document, format);
  const { jsonContentType = reply.contentType } = operation.service;
  return format === 'json' ? { ...reply, contentType: jsonContentType } : reply;
}

function inTransit(body: string, mode: Mode): string {
  if (mode === 'cutOffJson') return body.slice(0, body.length / 2);
  // Still well formed, so that only a check of its size can refuse it.
  return mode === 'oversized' ? body + ' '.repeat(LIMITS.replyBytes) : body;
}

export function answer(call: Call, rule: Rule): Reply {
  const { service } = call.operation;
  const format = call.params[service.formatParam] === 'json' ? 'json' : 'xml';
  const intercept = INTERCEPTS[rule.mode];
  if (intercept) return intercept(format);
  const error = keyError(call.key, service.name);
  if (error) return gatewayReply(error, format);
  const reply = providerReply(call, rule, format);
  return { ...reply, body: inTransit(reply.body, rule.mode) };
}
