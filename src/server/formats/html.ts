import { Parser } from 'htmlparser2';

const MARKUP = /<\/?(?:a|b|br|div|em|font|h[1-6]|i|img|li|p|script|span|strong|table|u|ul)(?:\s[^<>]*)?\/?>/i;
const BREAKS_LINE = /^(?:br|div|h[1-6]|li|p|tr)$/;
const HIDDEN = /^(?:script|style)$/;
/** The parser slows on unclosed tags by the thousand, and no description is this long. */
const MAX_HTML_LENGTH = 50_000;

/** The words of a description that a map tool wrote as HTML. Other text, such as `5 < 6`, is left alone. */
export function withoutHtml(text: string): string {
  if (text.length > MAX_HTML_LENGTH || !MARKUP.test(text)) return text;
  let words = '';
  let isHidden = false;
  new Parser({
    onopentag(name) {
      isHidden = HIDDEN.test(name);
    },
    ontext(piece) {
      if (!isHidden) words += piece;
    },
    onclosetag(name) {
      isHidden = false;
      if (BREAKS_LINE.test(name)) words += '\n';
      else if (name === 'td' || name === 'th') words += ' ';
    },
  }).end(text);
  return words
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
