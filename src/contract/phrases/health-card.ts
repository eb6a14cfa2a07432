import type { Conversation } from '../chat.ts';
import type { HealthCard } from '../phrases.ts';
import type { Phrasebook } from './phrasebook.ts';

export const HEALTH_PARTS = ['allergy', 'diet', 'condition', 'medicine'] as const;
export type HealthPart = (typeof HEALTH_PARTS)[number];

export const EMPTY_CARD: HealthCard = {
  terms: [],
  notes: { allergy: '', diet: '', condition: '', medicine: '' },
  contact: { name: '', phone: '' },
};

export interface CardSection {
  part: HealthPart | 'contact';
  heading: string;
  terms: string[];
  /** The same in every language. */
  typed: string[];
}

const filled = (...texts: string[]): string[] => texts.map((text) => text.trim()).filter(Boolean);

export const isEmptyCard = ({ terms, notes, contact }: HealthCard): boolean =>
  filled(...terms, ...Object.values(notes), ...Object.values(contact)).length === 0;

/** The parts that are filled in. Undefined if the book lacks a term, since a card must never leave out an allergy. */
export function wordCard({ terms, notes, contact }: HealthCard, book: Phrasebook): CardSection[] | undefined {
  const sections = [...HEALTH_PARTS, 'contact' as const].map((part) => ({
    part,
    heading: book[`card-${part}`] ?? '',
    terms: terms.flatMap((id) => (id.startsWith(`${part}-`) && book[id]) || []),
    typed: part === 'contact' ? filled(contact.name, contact.phone) : filled(notes[part]),
  }));
  if (sections.flatMap((section) => section.terms).length < terms.length) return undefined;
  return sections.filter((section) => section.terms.length + section.typed.length > 0);
}

export function maySendHealthCard(chat: Pick<Conversation, 'category' | 'travellerId'>, userId: string): boolean {
  return chat.category === 'medical' && chat.travellerId === userId;
}
