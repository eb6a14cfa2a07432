import { describePost, type Invitation } from '../../../contract/account/invitations.ts';
import { ROLE_NAMES } from '../../../contract/account.ts';
import type { ChatCategory } from '../../../contract/chat.ts';
import type { Role } from '../../../contract/endpoint.ts';
import { msg, t, type Words } from '../../../contract/language/words.ts';

type Post = Pick<Invitation, 'role' | 'regionName' | 'admin'>;
type Appointment = { role: Role; dutyRegionId: string | null; admin: number };
type StaffChange = { before: Appointment; after: Appointment; endsShift: boolean };

/** No deed names anybody, or quotes what a traveller wrote. */
export const PLAIN_DEEDS = {
  'assist.accepted': msg('Set an assist request to accepted'),
  'assist.en_route': msg('Set an assist request to en route'),
  'assist.handed_over': msg('Handed over an assist request'),
  'assist.lapsed': msg('An assist request lapsed in the queue'),
  'assist.overdue': msg('An operator left a traveller without news, and colleagues were called'),
  'assist.returned': msg('An assist request returned to the queue'),
  'assist.taken_over': msg('Took over an overdue assist request'),
  'chat.escalated': msg('Escalated a medical chat'),
  'post.closed': msg('Closed the reports of a deleted post'),
  'post.kept': msg('Kept a reported post'),
  'post.removed': msg('Removed a reported post'),
  'region.added': msg('Added a region'),
  'region.import': msg('Started an OpenStreetMap import'),
  'report.closed': msg('Closed a report of a user'),
  'tip.approved': msg('Approved a tip'),
  'tip.declined': msg('Declined a tip'),
  'user.reinstated': msg('Ended a suspension'),
  'user.suspended': msg('Suspended a user'),
};

const UNANSWERED: Record<ChatCategory, Words> = {
  local: msg('The local expert on duty could not or did not answer a traveller'),
  medical: msg('The medical expert on duty could not or did not answer a traveller'),
  roadside: msg('The assistance operator on duty could not or did not answer a traveller'),
};

const UNCOVERED: Record<ChatCategory, Words> = {
  local: msg('A traveller was waiting with no local expert on duty'),
  medical: msg('A traveller was waiting with no medical expert on duty'),
  roadside: msg('A traveller was waiting with no assistance operator on duty'),
};

function describeStaffChange({ before, after, endsShift }: StaffChange): string {
  const regionOf = ({ dutyRegionId }: Appointment): string => dutyRegionId ?? t('none [no duty region]');
  return [
    before.role !== after.role &&
      t('Role: {before} → {after}', { before: ROLE_NAMES[before.role](), after: ROLE_NAMES[after.role]() }),
    before.dutyRegionId !== after.dutyRegionId &&
      t('Duty region: {before} → {after}', { before: regionOf(before), after: regionOf(after) }),
    before.admin !== after.admin &&
      (after.admin ? t('Made an administrator [someone has become one]') : t('No longer an administrator')),
    endsShift && t('Shift ended'),
  ]
    .filter((sentence) => sentence !== false)
    .reduce((sentence, next) => t('{sentence}. {next}', { sentence, next }));
}

/** Facts are stored for good, so a name in them is never changed, and a new one is optional. */
export const DEEDS_WITH_FACTS = {
  'assist.resolved': ({ onTravellersWord }: { onTravellersWord: boolean }) =>
    onTravellersWord
      ? t('An assist request was resolved on the traveller’s word that help had arrived')
      : t('Set an assist request to resolved'),
  'chat.escalation_followed': ({ isTakenOver }: { isTakenOver: boolean }) =>
    isTakenOver ? t('Took over the follow-up of an escalation') : t('Followed up an escalation'),
  'invitation.made': (post: Post) => t('Made an invitation: {role}', { role: describePost(post) }),
  'invitation.withdrawn': (post: Post) => t('Withdrew an invitation: {role}', { role: describePost(post) }),
  'listings.imported': (counts: { added: number; updated: number }) =>
    t('Imported listings: {added} added, {updated} updated', counts),
  'queue.unanswered': ({ category }: { category: ChatCategory }) => UNANSWERED[category](),
  'queue.uncovered': ({ category }: { category: ChatCategory }) => UNCOVERED[category](),
  'region.numbers_confirmed': (area: { number: string; radiusKm: number }) =>
    t('Confirmed the emergency numbers ({number}) and a radius of {radiusKm} km', area),
  'staff.changed': describeStaffChange,
};

type WithFacts = typeof DEEDS_WITH_FACTS;

export type Deed =
  | { action: keyof typeof PLAIN_DEEDS; facts?: undefined }
  | { [Action in keyof WithFacts]: { action: Action; facts: Parameters<WithFacts[Action]>[0] } }[keyof WithFacts];
