import * as z from 'zod';
import { msg, type Words } from '../language/words.ts';

/** One language's wording of every phrase and health term. A key begins with its topic or its part of the card. */
export const Phrasebook = z.record(z.string(), z.string());
export type Phrasebook = z.infer<typeof Phrasebook>;

export const TOPICS = {
  emergency: msg('Emergency'),
  basics: msg('Basics [everyday phrases]'),
  symptoms: msg('Symptoms'),
  allergies: msg('Allergies and food'),
  pharmacy: msg('Pharmacy'),
  breakdown: msg('Breakdown [of a car]'),
  police: msg('Police'),
  taxi: msg('Getting around'),
  hotel: msg('Hotel'),
  helping: msg('Helping someone'),
} satisfies Record<string, Words>;
export type Topic = keyof typeof TOPICS;
export const TOPIC_NAMES = Object.keys(TOPICS) as Topic[];

export const idsUnder = (book: Phrasebook, group: string): string[] =>
  Object.keys(book).filter((id) => id.startsWith(`${group}-`));

export const phraseIds = (book: Phrasebook): string[] => TOPIC_NAMES.flatMap((topic) => idsUnder(book, topic));
