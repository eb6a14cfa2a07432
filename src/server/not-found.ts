import { msg } from '../contract/language/words.ts';
import { Problem } from '../contract/problem.ts';

const MISSING = {
  account: msg('That account was not found.'),
  address: msg('That address was not found. [a web address]'),
  conversation: msg('That conversation was not found.'),
  escalation: msg('That escalation was not found.'),
  file: msg('That file was not found.'),
  guide: msg('That guide was not found.'),
  import: msg('That import was not found.'),
  listing: msg('That listing was not found.'),
  map: msg('That map was not found.'),
  message: msg('That message was not found.'),
  post: msg('That post was not found.'),
  region: msg('That region was not found.'),
  report: msg('That report was not found.'),
  'reported user': msg('That reported user was not found.'),
  request: msg('That request was not found.'),
  suspension: msg('That suspension was not found.'),
  tip: msg('That tip was not found.'),
  walkabout: msg('That walkabout was not found.'),
};

/** Also the answer for a record that the caller may not see, so that its existence stays private. */
export function notFound(what: keyof typeof MISSING): Problem {
  return new Problem(404, 'not_found', MISSING[what]);
}
