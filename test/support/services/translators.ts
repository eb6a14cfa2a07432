import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { listenOnLoopback } from './gate.ts';

export const KEY = 'sample-key:fx';
const MODEL = 'sample-model';

export const SAYINGS = {
  pharmacy: {
    ja: '薬局はどこですか？',
    pt: 'Onde fica a farmácia?',
    es: '¿Dónde está la farmacia más cercana?',
    en: 'Where is the pharmacy?',
  },
  corner: { pt: 'Fica na esquina, ao lado do mercado.', ja: '市場の隣の角にあります。' },
  rash: { ja: '腕に発疹が出ています。', pt: 'Tenho uma erupção no braço.' },
  sunset: { pt: 'O pôr do sol na Ribeira é lindo.', ja: 'リベイラの夕日はきれいです。' },
};

/** It knows the sayings. Anything else is Japanese if it has kana and otherwise English, and gets a prefix. */
function interpret(text, to, given = undefined) {
  for (const saying of Object.values(SAYINGS)) {
    const from = Object.keys(saying).find((language) => saying[language] === text);
    if (from && saying[to]) return { from, text: saying[to] };
  }
  const from = given ?? (/[ぁ-ヿ]/.test(text) ? 'ja' : 'en');
  return { from, text: from === to ? text : `[${to}] ${text}` };
}

const baseOf = (code) => code.toLowerCase().split('-')[0];

function libretranslate({ path, body }, { codes }) {
  if (path === '/languages') return [200, codes.map((code) => ({ code, name: code, targets: codes }))];
  if (path !== '/translate') return [404, { error: 'Not Found' }];
  const { q, source, target, format, api_key: key } = body;
  if (key !== KEY) return [403, { error: 'Invalid API key' }];
  if (!q || !source || !target) return [400, { error: 'Invalid request: missing parameter' }];
  if (!codes.includes(target)) return [400, { error: `${target} is not supported` }];
  const original = format === 'html' ? q.replace(/<.*?>/g, '') : q;
  const { from, text } = interpret(original, baseOf(target), source === 'auto' ? undefined : source);
  const detectedLanguage = { language: from, confidence: q.length < 8 ? 0 : 90 };
  return [200, { translatedText: text, ...(source === 'auto' && { detectedLanguage }) }];
}

function deepl({ path, headers, body }) {
  if (headers.authorization !== `DeepL-Auth-Key ${KEY}`) return [403, { message: 'Forbidden' }];
  if (path === '/v2/usage') return [200, { character_count: 1200, character_limit: 500_000 }];
  if (path !== '/v2/translate') return [404, { message: 'Not found' }];
  if (!Array.isArray(body.text) || !/^(AR|DE|EN-(GB|US)|ES|FR|IT|JA|PT-(BR|PT)|ZH-HAN[ST])$/.test(body.target_lang))
    return [400, { message: "Value for 'target_lang' not supported." }];
  const translations = body.text
    .map((each) => interpret(each, baseOf(body.target_lang)))
    .map(({ from, text }) => ({ text, detected_source_language: from.toUpperCase() }));
  return [200, { translations }];
}

export const completion = (content, finish_reason = 'stop') => ({
  object: 'chat.completion',
  choices: [{ index: 0, finish_reason, message: { role: 'assistant', content } }],
});

function openai({ path, headers, body }) {
  if (path !== '/v1/chat/completions') return [404, '404 page not found'];
  if (headers.authorization !== `Bearer ${KEY}`) return [401, { error: { code: 'invalid_api_key' } }];
  if (body.model !== MODEL) return [404, { error: { code: 'model_not_found', param: null } }];
  const [system, user] = body.messages.map(({ content }) => content);
  const names = 'en English,de German,es Spanish,fr French,it Italian,pt Portuguese,ja Japanese,zh Chinese,ar Arabic';
  const to = names.split(',').find((each) => system.includes(each.slice(3)));
  const { from, text } = interpret(JSON.parse(user).text, to.slice(0, 2));
  return [200, completion(JSON.stringify({ language: from, translation: text }))];
}

export const TRANSLATORS = { libretranslate, deepl, openai };

/**
 * Small fakes, written from each provider's documentation. Put `[status, body, headers]` in `replies` to have it sent
 * next. `hold` keeps back every answer until the function that it returns is called.
 */
export async function startTranslator(kind = 'libretranslate') {
  let held = Promise.resolve();
  const server = createServer(async (request, response) => {
    const raw = await readText(request);
    const call = { path: request.url, headers: request.headers, raw, body: raw && JSON.parse(raw) };
    const isOrder = request.method === 'POST';
    if (isOrder) {
      fake.orders.push(call);
      server.emit('order');
      await held;
    }
    const [status, body, headers] =
      (isOrder && fake.replies.shift()) ||
      (fake.isDown ? [500, 'Internal Server Error'] : TRANSLATORS[kind](call, fake));
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  const fake = {
    url,
    orders: [],
    replies: [],
    isDown: false,
    /** LibreTranslate's installed languages. */
    codes: ['en', 'de', 'es', 'fr', 'it', 'pt', 'pt-BR', 'ja', 'zh-Hant', 'zh-Hans', 'ar'],
    environment: {
      TRANSLATOR: kind,
      TRANSLATOR_URL: kind === 'openai' ? `${url}/v1/` : url,
      TRANSLATOR_KEY: KEY,
      TRANSLATOR_MODEL: MODEL,
    },
    hold() {
      let release = null;
      held = new Promise((resolve) => {
        release = resolve;
      });
      return release;
    },
    async ordered(times) {
      while (fake.orders.length < times) await once(server, 'order');
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return fake;
}
