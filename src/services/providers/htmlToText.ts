import { decodeHTMLStrict } from 'entities/decode';

const BLOCKS = 'p|div|ul|ol|li|h[1-6]';
const INLINE = 'a|b|i|u|em|strong|span|font|small|sub|sup';

/** Each attribute needs a value, which is what tells <a href=…> from <A Day in Seoul>. */
const ATTRIBUTES = `(?:\\s+[a-z-]+\\s*=[^<>]*)?`;
const TAG = new RegExp(`</?(br|${BLOCKS}|${INLINE})(?:${ATTRIBUTES}|\\s*/?)>`, 'gi');
const BLOCK = new RegExp(`^(${BLOCKS})$`, 'i');
const CAPITAL_IN_BRACKETS = /^<[A-Z]>$/;

/** Marks the edge of a block, which breaks the line only where it is not broken already. */
const EDGE = '\f';

function replaceTags(html: string): string {
  const hasClosingTag = html.includes('</');
  return html.replace(/(<br\s*\/?>) *\r?\n/gi, '$1').replace(TAG, (tag, name: string) => {
    // As in "<A>코스 <B>코스".
    if (!hasClosingTag && CAPITAL_IN_BRACKETS.test(tag)) return tag;
    if (name.toLowerCase() === 'br') return '\n';
    return BLOCK.test(name) ? EDGE : '';
  });
}

function breakAtEdges(line: string): string {
  return line
    .split(EDGE)
    .map((part) => part.trim())
    .filter(Boolean)
    .join('\n');
}

/** Only known markup goes. Sources also put titles in angle brackets, and those are words. */
export function htmlToText(html: string): string {
  if (!/[<&\r\n\u00a0]/.test(html)) return html.trim();
  return decodeHTMLStrict(replaceTags(html))
    .replace(/\u00a0/g, ' ')
    .split(/\r\n?|\n/)
    .map(breakAtEdges)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
