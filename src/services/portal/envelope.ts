import { z } from 'zod';

/** What a service wraps around its rows. Only the code is there when it has none to give. */
export type Envelope = z.ZodType<{ code: number; rows?: unknown[]; totalCount?: number }>;

/** Codes and counts come as numbers or as digits, such as "0000". */
export const wholeNumber = z.union([
  z.number().int().nonnegative(),
  z.string().trim().regex(/^\d+$/).transform(Number),
]);

export const optionalCount = wholeNumber.optional().catch(undefined);

/** A lone row may come bare, and no rows as "", null or {}. */
export const rowList = z
  .unknown()
  .optional()
  .transform((rows): unknown[] => {
    if (Array.isArray(rows)) return rows;
    return rows && Object.keys(rows).length > 0 ? [rows] : [];
  });

const items = z.preprocess(
  (value) => (value && typeof value === 'object' && 'item' in value ? value.item : value),
  rowList,
);

const headerAndBody = z
  .object({
    header: z.object({ resultCode: wholeNumber }),
    body: z
      .object({ items: items.optional(), totalCount: optionalCount })
      .optional()
      .catch(undefined),
  })
  .transform(({ header, body }) => ({
    code: header.resultCode,
    rows: body?.items,
    totalCount: body?.totalCount,
  }));

/** The national services' envelope, with or without its `response` wrapper. */
export const standardEnvelope: Envelope = z.union([
  headerAndBody,
  z.object({ response: headerAndBody }).transform(({ response }) => response),
]);

/** Refusals that replace a service's envelope: the gateway's, and that of a bad parameter. */
export const errorEnvelope: Envelope = z.union([
  z
    .object({
      OpenAPI_ServiceResponse: z.object({
        cmmMsgHeader: z.object({ returnReasonCode: wholeNumber }),
      }),
    })
    .transform((reply) => ({ code: reply.OpenAPI_ServiceResponse.cmmMsgHeader.returnReasonCode })),
  z.object({ resultCode: wholeNumber }).transform(({ resultCode }) => ({ code: resultCode })),
]);
