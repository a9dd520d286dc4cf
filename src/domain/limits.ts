/** Each is well above real use; docs/data-sources.md gives the largest real figures beside them. */
export const LIMITS = {
  replyBytes: 8_000_000,
  listPages: 20,
  tablePages: 500,
  menuTextLength: 4000,
  nameLength: 200,
  searchLength: 60,
} as const;
