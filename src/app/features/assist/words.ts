import { carOutline, discOutline, helpOutline, medkitOutline, warningOutline } from 'ionicons/icons';
import { shownName } from '../../../contract/account.ts';
import type { Escalation } from '../../../contract/assist/escalation.ts';
import type { AssistStatus, AssistType, Outcome } from '../../../contract/assist.ts';
import type { Words } from '../../../contract/language/words.ts';
import { msg, t } from '../../../contract/language/words.ts';
import type { Tone } from '../../ui/feedback/tone.ts';

export const TYPES: Record<AssistType, { label: Words; icon: string; tone: Tone }> = {
  breakdown: { label: msg('Breakdown [of a vehicle]'), icon: carOutline, tone: 'info' },
  flat_tyre: { label: msg('Flat tyre'), icon: discOutline, tone: 'info' },
  accident: { label: msg('Accident'), icon: warningOutline, tone: 'emergency' },
  medical: { label: msg('Medical emergency'), icon: medkitOutline, tone: 'emergency' },
  other: { label: msg('Other [kind of trouble]'), icon: helpOutline, tone: 'info' },
};

export const STATUSES: Record<AssistStatus, { label: Words; headline: Words; link: Words; tone: Tone }> = {
  open: {
    label: msg('Open [status of a request for help]'),
    link: msg('Request: open'),
    headline: msg('Waiting for an operator'),
    tone: 'caution',
  },
  accepted: {
    label: msg('Accepted [status of a request for help]'),
    link: msg('Request: accepted'),
    headline: msg('An operator has your request'),
    tone: 'info',
  },
  en_route: {
    label: msg('En route [status of a request for help]'),
    link: msg('Request: en route'),
    headline: msg('Help is on the way'),
    tone: 'good',
  },
  resolved: {
    label: msg('Resolved [status of a request for help]'),
    link: msg('Request: resolved'),
    headline: msg('Your request is resolved'),
    tone: 'plain',
  },
  cancelled: {
    label: msg('Cancelled [status of a request for help]'),
    link: msg('Request: cancelled'),
    headline: msg('You cancelled this request'),
    tone: 'plain',
  },
};

export const OUTCOMES: Record<Outcome, Words> = {
  fixed: msg('Fixed on the spot'),
  towed: msg('Towed'),
  by_phone: msg('Solved by phone or chat'),
  emergency_services: msg('Passed to emergency services'),
  not_found: msg('Nobody was found there'),
  other: msg('Other [outcome of a request]'),
};

export function describeFollower({ operatorName, hasOperatorLeft }: Escalation): string | undefined {
  if (!operatorName) return undefined;
  const name = shownName(operatorName);
  return hasOperatorLeft
    ? t('{name} followed up, and is now off duty', { name })
    : t('{name} is following up', { name });
}
