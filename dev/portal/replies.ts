import type { ServerResponse } from 'node:http';

import { escapeUTF8 } from 'entities';

import type { Row } from '../data/dataSet';
import type { Reply } from './types';

export type Format = 'json' | 'xml';

export function textReply(status: number, body: string, contentType = 'text/plain'): Reply {
  return { status, contentType, body };
}

export function jsonReply(status: number, value: unknown): Reply {
  return textReply(status, JSON.stringify(value), 'application/json');
}

function xmlElement(name: string, value: unknown): string {
  if (Array.isArray(value)) {
    // A list is a run of <item> elements, inside its own element if it has another name.
    return name === 'item'
      ? value.map((each) => xmlElement(name, each)).join('')
      : xmlElement(name, { item: value });
  }
  return `<${name}>${xmlContent(value)}</${name}>`;
}

function xmlContent(value: unknown): string {
  if (typeof value !== 'object') return escapeUTF8(String(value));
  return Object.entries(value ?? {})
    .map(([name, child]) => xmlElement(name, child))
    .join('');
}

export function documentReply(status: number, document: Row, format: Format): Reply {
  if (format === 'json') return jsonReply(status, document);
  const root = Object.keys(document).length === 1 ? document : { response: document };
  return textReply(status, `<?xml version="1.0" encoding="UTF-8"?>${xmlContent(root)}`, 'text/xml');
}

export function send(response: ServerResponse, { status, contentType, body }: Reply): void {
  response.statusCode = status;
  response.setHeader('Content-Type', `${contentType}; charset=utf-8`);
  response.end(body);
}
