import { invalid } from '../../../contract/problem.ts';

/** The numbering plans are loaded at first use. */
export async function readPhone(typed: string): Promise<string> {
  const { toInternational, PHONE_RULE } = await import('../../../contract/assist/phone.ts');
  const phone = toInternational(typed);
  if (!phone) throw invalid('phone', PHONE_RULE);
  return phone;
}
