import { type ESTree, parseSync, Visitor } from 'vite';

export interface MessageCall {
  id: string;
  call: ESTree.CallExpression;
}

const CALLS = ['t', 'msg'];
/** Where the two are defined, and pass an id on. */
const OWN_MODULE = /language\/words\.ts$/;

export const isMessageCall = ({ callee }: ESTree.CallExpression): boolean =>
  callee.type === 'Identifier' && CALLS.includes(callee.name);

/** Every call of `t` or `msg` in a module. */
export function messagesIn(file: string, code: string): MessageCall[] {
  if (!code.includes('/words.ts') || OWN_MODULE.test(file)) return [];
  const found: MessageCall[] = [];
  new Visitor({
    CallExpression(call) {
      if (!isMessageCall(call)) return;
      const [id] = call.arguments;
      if (id?.type !== 'Literal' || typeof id.value !== 'string') {
        throw new Error(`${file}: write the message out, in quotes, at ${code.slice(call.start, call.end)}`);
      }
      found.push({ id: id.value, call });
    },
  }).visit(parseSync(file, code).program);
  return found;
}
