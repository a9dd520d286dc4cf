import { create, isAxiosError } from 'axios';

import { LIMITS } from '@/domain/limits';
import { SourceFailure, type FailureKind } from '@/services/failure';

export interface Reply {
  status: number;
  body: string;
}

const http = create({
  responseType: 'text',
  validateStatus: () => true,
  transitional: { clarifyTimeoutError: true, forcedJSONParsing: false },
});

/** One GET. No axios error leaves here, because each holds the address and so the key. */
export async function fetchReply(url: string, timeoutMs: number): Promise<Reply> {
  const controller = new AbortController();
  let stoppedAs: FailureKind | undefined;
  const stop = (kind: FailureKind): void => {
    stoppedAs ??= kind;
    controller.abort();
  };
  // On Android, axios's own timeout does not always fire.
  const timer = setTimeout(() => stop('slow'), timeoutMs);

  const response = await http
    .get<string>(url, {
      timeout: timeoutMs,
      signal: controller.signal,
      // Unlike maxContentLength, this also works through XMLHttpRequest.
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > LIMITS.replyBytes) stop('tooLarge');
      },
    })
    .catch((error: unknown) => {
      if (isAxiosError(error) && error.code === 'ETIMEDOUT') stop('slow');
    });
  clearTimeout(timer);

  if (stoppedAs || !response) throw new SourceFailure(stoppedAs ?? 'network');
  // Progress may have counted compressed bytes.
  if (response.data.length > LIMITS.replyBytes) throw new SourceFailure('tooLarge');
  return { status: response.status, body: response.data };
}
