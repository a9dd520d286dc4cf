import { DEV_SERVICE_KEY } from './key';
import { documentReply, type Format } from './replies';
import type { Reply, ServiceName } from './types';

/** HTTP status, reason code, symbol and Korean message. */
const GATEWAY_ERRORS = {
  timeout: [504, '05', 'SERVICETIMEOUT_ERROR', '서비스 연결실패 에러'],
  noService: [400, '12', 'NO_OPENAPI_SERVICE_ERROR', '해당 오픈API 서비스가 없거나 폐기됨'],
  noKey: [401, '20', 'SERVICE_KEY_IS_NULL', '서비스 접근거부'],
  quota: [
    429,
    '22',
    'LIMITED_NUMBER_OF_SERVICE_REQUESTS_EXCEEDS_ERROR',
    '일일 서비스 요청제한 횟수 초과 에러',
  ],
  perSecond: [
    429,
    '23',
    'LIMITED_NUMBER_OF_SERVICE_REQUESTS_PER_SECOND_EXCEEDS_ERROR',
    '초당 서비스 요청제한 횟수 초과 에러',
  ],
  unknownKey: [403, '30', 'SERVICE_KEY_IS_NOT_REGISTERED_ERROR', '등록되지 않은 서비스키'],
} as const;
type GatewayError = keyof typeof GATEWAY_ERRORS;

export function gatewayReply(error: GatewayError, format: Format): Reply {
  const [status, returnReasonCode, errMsg, returnAuthMsg] = GATEWAY_ERRORS[error];
  const cmmMsgHeader = { errMsg, returnAuthMsg, returnReasonCode };
  return documentReply(status, { OpenAPI_ServiceResponse: { cmmMsgHeader } }, format);
}

/** The older layout: XML under HTTP 200 whatever was asked for, with the symbol moved along. */
export function olderGatewayReply(error: GatewayError): Reply {
  const [, returnReasonCode, returnAuthMsg] = GATEWAY_ERRORS[error];
  const cmmMsgHeader = { errMsg: 'SERVICE ERROR', returnAuthMsg, returnReasonCode };
  return documentReply(200, { OpenAPI_ServiceResponse: { cmmMsgHeader } }, 'xml');
}

export function keyError(key: string | undefined, service: ServiceName): GatewayError | undefined {
  if (key === DEV_SERVICE_KEY) return undefined;
  // The dish table's host does not tell a missing key from a wrong one.
  return key || service === 'nutrition' ? 'unknownKey' : 'noKey';
}
