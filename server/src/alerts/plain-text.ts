import { compile } from 'html-to-text';

const ENTITY = /&(#x?[\da-f]+|[a-z]{2,8});/i;
const END_TAG = /<\/([a-z][\w:-]*)\s*>/gi;
const BRACKET = /<(?:([a-z][\w:-]*)(\s[^<>]*|\/)?>|(\/[a-z]|[!?][-a-z[]))?/gi;
const VALUED_ATTRIBUTE = /\s[\w:-]+(=|\s+=\s*["'])/;
const BARE_ATTRIBUTES = /\b(nowrap|noshade|border|compact|hidden)\b/gi;

/** Elements that often lack an end tag. */
const LEFT_OPEN = /^(p|b|i|u|br|hr|em|strong|div|span|ul|ol|li|h\d|t[rdh])$/i;
/** Without an end tag, these are likelier the names of lines. */
const LINE_LETTER = /^[BIU]$/;

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'img', format: 'skip' },
  ],
});

/** Takes out markup, and keeps "<Market St>", "<7>" and "waits of <5 min". */
export function plainText(given: string): string {
  const text = given.replace(/\r\n?/g, '\n');
  const html = escapeStrayBrackets(text);
  return (html.includes('<') || ENTITY.test(text) ? htmlToText(html) : text)
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
}

function escapeStrayBrackets(text: string): string {
  const closed = new Set([...text.matchAll(END_TAG)].map(([, name]) => name));
  function opensElement(name: string, rest: string): boolean {
    if (rest.endsWith('/') || VALUED_ATTRIBUTE.test(rest)) return true;
    if (rest.replace(BARE_ATTRIBUTES, '').trim()) return false;
    return (
      closed.has(name) || (LEFT_OPEN.test(name) && !LINE_LETTER.test(name))
    );
  }
  return text.replace(
    BRACKET,
    (whole, name?: string, rest?: string, otherMarkup?: string) =>
      otherMarkup || (name && opensElement(name, rest ?? ''))
        ? whole
        : `&lt;${whole.slice(1)}`,
  );
}
