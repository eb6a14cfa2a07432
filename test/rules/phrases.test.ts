import { expect, test } from 'vitest';
import { chooseVoice } from '../../src/app/ports/device/voices.ts';
import { MessageContent } from '../../src/contract/chat.ts';
import { LANGUAGE_CODES } from '../../src/contract/language/languages.ts';
import { EMPTY_CARD, HEALTH_PARTS, isEmptyCard } from '../../src/contract/phrases/health-card.ts';
import { languageSpokenIn } from '../../src/contract/phrases/local-language.ts';
import { toMessageContent, toPlainText } from '../../src/contract/phrases/messages.ts';
import { idsUnder, phraseIds } from '../../src/contract/phrases/phrasebook.ts';
import { MAX_NOTE_LENGTH, PhraseId } from '../../src/contract/phrases.ts';
import { BOOKS } from '../support/phrasebooks.ts';

const SCRIPTS = { ja: /[\p{sc=Hira}\p{sc=Kana}\p{sc=Han}]/u, zh: /\p{sc=Han}/u, ar: /\p{sc=Arab}/u };
const TERMS = HEALTH_PARTS.flatMap((part) => idsUnder(BOOKS.en, part));
const health = (card) => ({ kind: 'health', card: { ...EMPTY_CARD, ...card } });

test.for(LANGUAGE_CODES)('the phrasebook in %s is whole, in its own script, with questions still questions', (code) => {
  const book = BOOKS[code];
  expect(Object.keys(book)).toEqual(Object.keys(BOOKS.en));
  expect(Object.values(book).filter((text) => !(SCRIPTS[code] ?? /\p{sc=Latn}/u).test(text))).toEqual([]);
  const phrases = phraseIds(book);
  expect(new Set(phrases.map((id) => book[id])).size).toBe(phrases.length);
  // Japanese asks for things with a request.
  const asked = phrases.filter((id) => BOOKS.en[id].endsWith('?'));
  expect(asked.filter((id) => !/([?？؟]|ください。)$/.test(book[id]))).toEqual([]);
});

test('every key can be sent, and is offered somewhere', () => {
  const keys = Object.keys(BOOKS.en);
  expect(keys.filter((id) => !PhraseId.safeParse(id).success)).toEqual([]);
  expect(new Set([...phraseIds(BOOKS.en), ...TERMS, ...idsUnder(BOOKS.en, 'card')])).toEqual(new Set(keys));
});

test.for(Object.entries({ PT: 'pt', BR: 'pt', AT: 'de', MX: 'es', PY: 'es', EG: 'ar', SN: 'fr', JP: 'ja', TH: 'th' }))(
  'the local language of %s',
  ([country, language]) => expect(languageSpokenIn(country)).toBe(language),
);

test('a card is worded whole or not at all, and keeps what was typed', () => {
  const card = health({ terms: ['medicine-insulin', 'allergy-eggs'], notes: { ...EMPTY_CARD.notes, allergy: 'Kiwi' } });
  expect(toPlainText(card, BOOKS.pt)).toBe('Tenho estas alergias: Ovos; Kiwi\nUso estes medicamentos: Insulina');
  expect(toPlainText(health({ terms: ['allergy-eggs', 'allergy-ofLaterVersion'] }), BOOKS.pt)).toBeUndefined();
  expect(isEmptyCard({ ...EMPTY_CARD, contact: { name: ' ', phone: '' } })).toBe(true);
});

test('the fullest card can still be sent', () => {
  const notes = Object.fromEntries(HEALTH_PARTS.map((part) => [part, 'x'.repeat(MAX_NOTE_LENGTH)]));
  const content = toMessageContent(health({ terms: TERMS, notes }), BOOKS.en);
  expect(MessageContent.parse(content).phrasing.card.terms).toEqual(TERMS);
});

test('a voice is of the right language, and of the right country if there is one', () => {
  const choose = (tags, locale) =>
    chooseVoice(
      tags.map((lang) => ({ lang })),
      locale,
    ).lang;
  expect(choose(['en-US', 'pt-BR', 'pt_PT'], 'pt-PT')).toBe('pt_PT');
  expect(choose(['en-US', 'pt'], 'pt-PT')).toBe('pt');
  expect(choose(['zh-HK', 'zh-TW'], 'zh-CN')).toBe('zh-TW');
  expect(() => choose(['en-US', 'zh-HK'], 'zh-CN')).toThrow('no voice for Chinese');
});
