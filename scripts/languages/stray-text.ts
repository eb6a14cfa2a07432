import { readFileSync } from 'node:fs';
import { type ESTree, parseSync } from 'vite';
import { packagePath } from '../../src/server/paths.ts';
import { sourceFiles } from './catalogues.ts';
import { isMessageCall } from './messages.ts';

// Finds text for people that does not go through the catalogues: npx tsx scripts/languages/stray-text.ts [FOLDER…]

/** Of the texts in these, only the refusals reach the app. */
const REFUSING_FOLDERS = ['src/server/db', 'src/server/ports'];
const REFUSALS = /^(Problem|fieldProblem|invalid|forbidden|conflict)$/;

/** The commands, logs and settings are for whoever runs the server, and are in English. */
export const TRANSLATED_FOLDERS = [
  'src/app',
  'src/contract',
  'src/server/features',
  'src/server/formats',
  'src/server/http',
  ...REFUSING_FOLDERS,
];

/** In a comment, with the reason: it exempts the statement or property below it. At the top, with "file", a whole file. */
const EXEMPTION = 'untranslated:';
const FILE_EXEMPTION = 'untranslated file:';
/** A capitalised word, or two words in a row. */
const PROSE = /^\W*[A-Z][a-z]+(?![\w/-]|\.\w)|[A-Z]\w* [a-z’]{2,}|[a-z] [a-z’]+[.,…?!]/;
/** A column and its alias, in a query. */
const ALIAS = /^[\w.]+ as \w+$/;
const WORD = /\p{L}{2}/u;
const SHOWN_ATTRIBUTES = /^(aria-label|alt|label|title|placeholder|hint|action|detail)$/;
const UNSHOWN_KEYS = ['summary', 'help', 'className'];
const UNSHOWN_CALLS =
  /^(Error|TypeError|SetupError|RegExp|sql|raw|String\.raw|.*\b(log|console)\.\w+|.*\.(meta|describe|querySelector|matches|closest))$/s;

type Node = ESTree.Node;

export interface Stray {
  file: string;
  line: number;
  text: string;
  node: Node;
  ancestors: Node[];
}

const childrenOf = (node: Node): Node[] =>
  Object.values(node)
    .flat()
    .filter((value): value is Node => typeof value?.type === 'string');

function textOf(node: Node): string | undefined {
  if (node.type === 'JSXText') return node.value;
  if (node.type === 'TemplateLiteral') return node.quasis.map(({ value }) => value.cooked).join('…');
  return node.type === 'Literal' && typeof node.value === 'string' ? node.value : undefined;
}

/** Whether it goes straight onto the screen, however little it looks like a sentence. */
function isShown(node: Node, ancestors: Node[]): boolean {
  const passing = ['JSXExpressionContainer', 'ConditionalExpression', 'LogicalExpression'];
  const holder = ancestors.findLast(({ type }) => !passing.includes(type));
  if (holder?.type === 'JSXAttribute') return SHOWN_ATTRIBUTES.test(String(holder.name.name));
  return node.type === 'JSXText' || holder?.type === 'JSXElement' || holder?.type === 'JSXFragment';
}

export function straysIn(file: string, code: string): Stray[] {
  const { program, comments } = parseSync(file, code);
  if (comments.some(({ value }) => value.includes(FILE_EXEMPTION))) return [];
  const exempt = comments
    .filter(({ value }) => value.includes(EXEMPTION))
    .map(({ end }) => end + code.slice(end).search(/[^\s}]/));
  const source = ({ start, end }: Node): string => code.slice(start, end);
  const strays: Stray[] = [];

  function isUnshown(node: Node): boolean {
    if (/^(Import|ExportAll|TS(Literal|TypeAlias|Interface))/.test(node.type)) return true;
    if (node.type === 'CallExpression' || node.type === 'NewExpression') return UNSHOWN_CALLS.test(source(node.callee));
    if (node.type === 'TaggedTemplateExpression') return UNSHOWN_CALLS.test(source(node.tag));
    if (node.type === 'JSXAttribute') return UNSHOWN_KEYS.includes(source(node.name));
    return node.type === 'Property' && UNSHOWN_KEYS.includes(source(node.key));
  }

  function visit(node: Node, ancestors: Node[]): void {
    if (isUnshown(node) || (node !== program && exempt.includes(node.start))) return;
    const parent = ancestors.at(-1);
    const isId = parent?.type === 'CallExpression' && isMessageCall(parent) && parent.arguments[0] === node;
    const isCompared =
      parent?.type === 'SwitchCase' || (parent?.type === 'BinaryExpression' && parent.operator !== '+');
    const text = isId || isCompared ? undefined : textOf(node);
    if (text && !ALIAS.test(text) && (isShown(node, ancestors) ? WORD : PROSE).test(text)) {
      strays.push({ file, line: code.slice(0, node.start).split('\n').length, text: text.trim(), node, ancestors });
    }
    const isTooEarly =
      node.type === 'CallExpression' &&
      source(node.callee) === 't' &&
      !ancestors.some(({ type }) => /Function/.test(type));
    if (isTooEarly)
      strays.push({
        file,
        line: 0,
        text: `${source(node)} runs before the language is known: use msg`,
        node,
        ancestors,
      });
    for (const child of childrenOf(node)) visit(child, [...ancestors, node]);
  }

  visit(program, []);
  if (!REFUSING_FOLDERS.some((folder) => file.startsWith(folder))) return strays;
  return strays.filter(({ ancestors }) =>
    ancestors.some((node) => 'callee' in node && REFUSALS.test(source(node.callee))),
  );
}

export function findStrayText(folders: string[] = TRANSLATED_FOLDERS): string[] {
  return sourceFiles(...folders)
    .flatMap((file) => straysIn(file, readFileSync(packagePath(file), 'utf8')))
    .map(({ file, line, text }) => `${file}:${line} ${text.replace(/\s+/g, ' ')}`);
}

if (process.argv[1] === import.meta.filename) {
  console.log(findStrayText(process.argv[2] ? process.argv.slice(2) : undefined).join('\n'));
}
