import { SaxesParser } from 'saxes';
import { t } from '../../contract/language/words.ts';
import { badFile } from './bad-file.ts';

import { type Bytes, decodePieces } from './decode.ts';

const MAX_DEPTH = 64;
const MAX_TEXT_LENGTH = 5_000_000;

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  /** The text directly inside it, complete once it closes. */
  text: string;
  line: number;
  parent: XmlElement | undefined;
}

export interface XmlVisitor {
  open?(element: XmlElement): void;
  close(element: XmlElement): void;
}

/** Visits each element without building a tree. Entities of the file's own are refused, so nothing can expand. */
export async function walkXml(bytes: Bytes, visitor: XmlVisitor): Promise<void> {
  const parser = new SaxesParser();
  let skippedLines = 0;
  let current: XmlElement | undefined;
  let depth = 0;

  const addText = (piece: string): void => {
    if (!current) return;
    current.text += piece;
    if (current.text.length > MAX_TEXT_LENGTH && /\S/.test(piece)) {
      throw badFile(
        t('The element at line {line} holds more than {megabytes} MB of text.', {
          line: current.line,
          megabytes: MAX_TEXT_LENGTH / 1e6,
        }),
      );
    }
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY')) throw badFile(t('The file declares XML entities, which are not allowed.'));
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > MAX_DEPTH)
      throw badFile(
        t('The file nests its XML more than {most, plural, one {# level} other {# levels}} deep.', { most: MAX_DEPTH }),
      );
    const line = parser.line + skippedLines;
    current = { name: name.slice(name.indexOf(':') + 1), attributes, text: '', line, parent: current };
    visitor.open?.(current);
  });
  parser.on('closetag', () => {
    if (current) visitor.close(current);
    current = current?.parent;
    depth--;
  });
  parser.on('error', ({ message }) => {
    const cause = message.replace(/^\d+:\d+: /, '').slice(0, 200);
    throw badFile(t('The file is not valid XML at line {line}: {cause}', { line: parser.line + skippedLines, cause }));
  });
  for await (const piece of decodePieces(bytes)) {
    // Blank lines before the declaration are not valid XML, but editors and templates leave them.
    const text = parser.position > 0 ? piece : piece.trimStart();
    skippedLines += piece.slice(0, piece.length - text.length).split('\n').length - 1;
    parser.write(text);
  }
  parser.close();
}
