import { Unreachable } from '../../contract/client.ts';
import { t } from '../../contract/language/words.ts';
import { Problem } from '../../contract/problem.ts';
import { DeviceError } from '../ports/device/port.ts';

/** A sentence for the person. Only our own errors are written for them. */
export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  if (error instanceof Problem) return error.errors[0]?.message ?? error.message;
  if (error instanceof Unreachable || error instanceof DeviceError) return error.message;
  if (error instanceof DOMException && error.name === 'QuotaExceededError')
    return t('This device has no storage left.');
  return t('Something went wrong. Please try again.');
}
