import { carOutline, discOutline, helpOutline, medkitOutline, warningOutline } from 'ionicons/icons';
import type { Escalation } from '../../../contract/assist/escalation.ts';
import type { AssistStatus, AssistType, Outcome } from '../../../contract/assist.ts';
import type { Tone } from '../../ui/feedback/tone.ts';

export const TYPES: Record<AssistType, { label: string; icon: string; tone: Tone }> = {
  breakdown: { label: 'Breakdown', icon: carOutline, tone: 'info' },
  flat_tyre: { label: 'Flat tyre', icon: discOutline, tone: 'info' },
  accident: { label: 'Accident', icon: warningOutline, tone: 'emergency' },
  medical: { label: 'Medical emergency', icon: medkitOutline, tone: 'emergency' },
  other: { label: 'Other', icon: helpOutline, tone: 'info' },
};

export const STATUSES: Record<AssistStatus, { label: string; headline: string; tone: Tone }> = {
  open: { label: 'Open', headline: 'Waiting for an operator', tone: 'caution' },
  accepted: { label: 'Accepted', headline: 'An operator has your request', tone: 'info' },
  en_route: { label: 'En route', headline: 'Help is on the way', tone: 'good' },
  resolved: { label: 'Resolved', headline: 'Your request is resolved', tone: 'plain' },
  cancelled: { label: 'Cancelled', headline: 'You cancelled this request', tone: 'plain' },
};

export const OUTCOMES: Record<Outcome, string> = {
  fixed: 'Fixed on the spot',
  towed: 'Towed',
  by_phone: 'Solved by phone or chat',
  emergency_services: 'Passed to emergency services',
  not_found: 'Nobody was found there',
  other: 'Other',
};

export function describeFollower({ operatorName, hasOperatorLeft }: Escalation): string | undefined {
  if (!operatorName) return undefined;
  return hasOperatorLeft ? `${operatorName} followed up, and is now off duty` : `${operatorName} is following up`;
}
