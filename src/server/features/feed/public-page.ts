import { compact, escape as escapeHtml } from 'es-toolkit';
import { describeSmiles, type Post, publicPageOf } from '../../../contract/feed.ts';
import { formatDate } from '../../../contract/language/formats.ts';
import { directionOf, type Language } from '../../../contract/language/languages.ts';
import { currentVoice, t } from '../../../contract/language/words.ts';
import { linesOf } from '../../../contract/values/lines.ts';
import type { Context } from '../../context.ts';
import type { RegionRow } from '../../db/tables/regions.ts';
import type { FileAnswer } from '../../http/route.ts';
import { inLanguage } from '../../language.ts';
import { loadRegion } from '../regions/index.ts';
import { findPost, selectPublicPosts, toPost } from './posts.ts';

// untranslated: the product's name
const PRODUCT = 'Travel Assistant';

/** The page stands alone, with no script and none of the app's files, so it repeats the theme's colours. */
// untranslated: CSS
const STYLE = `
:root { color-scheme: light dark; --ground: #faf6ee; --surface: #fff; --line: #ddd5c3; --ink: #17213a; --soft: #535b70 }
@media (prefers-color-scheme: dark) {
  :root { --ground: #0f1626; --surface: #19233a; --line: #2e3b59; --ink: #f1eee6; --soft: #adb6cb }
}
body { margin: 0; background: var(--ground); color: var(--ink); font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere }
header { padding: 16px; border-bottom: 4px solid #e8ab2e; background: #1b44a0; color: #fff; font: 600 1.25rem georgia, serif; text-align: center }
main { max-width: 36rem; margin: auto; padding: 16px }
article { overflow: hidden; border: 1px solid var(--line); border-radius: 6px; background: var(--surface) }
img { display: block; width: 100%; height: auto }
h1, p { margin: 16px; white-space: pre-line }
h1 { font: 600 1.25rem/1.2 georgia, serif }
small { color: var(--soft); font-size: .875rem }
a { display: block; margin-top: 16px; padding: 13px; border-radius: 6px; background: #1b44a0; color: #fff; font-weight: 600; text-align: center; text-decoration: none }`;

class Markup extends String {}

/** Escapes every value that is not itself made here, so that what people wrote stays text. */
function html(parts: TemplateStringsArray, ...values: (string | number | Markup | Markup[])[]): Markup {
  const write = (value: unknown): string => (value instanceof Markup ? String(value) : escapeHtml(String(value)));
  return new Markup(String.raw({ raw: parts }, ...values.map((value) => [value].flat().map(write).join('\n'))));
}

function toAnswer(status: number, title: string, head: Markup[], body: Markup): FileAnswer {
  const { language } = currentVoice();
  const page = html`<!doctype html>
<html lang="${language}" dir="${directionOf(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="/icon.svg">
<title>${title} · ${PRODUCT}</title>
${head}
<style>${new Markup(STYLE)}</style>
</head>
<body>
<header>${PRODUCT}</header>
<main><article>${body}</article><a href="/">${t('Open Travel Assistant')}</a></main>
</body>
</html>`;
  const headers = { 'content-type': 'text/html; charset=utf-8', 'content-language': language, vary: 'accept-language' };
  return { status, headers, content: String(page) };
}

function describePost(post: Post, region: RegionRow, origin: string): FileAnswer {
  const { photo, photoUrl } = post;
  const title = t('{authorName} in {city}', { authorName: post.authorName, city: region.name });
  const alt = post.photoAlt || t('Photo by {authorName}', { authorName: post.authorName });
  const preview = {
    type: 'article',
    site_name: PRODUCT,
    title,
    description: post.text,
    url: origin + publicPageOf(post.id),
    ...(photo && {
      image: origin + photoUrl,
      'image:width': photo.width,
      'image:height': photo.height,
      'image:alt': alt,
    }),
  };
  const head = [
    html`<meta name="twitter:card" content="${photo ? 'summary_large_image' : 'summary'}">`,
    ...Object.entries(preview).map(([name, value]) => html`<meta property="og:${name}" content="${value}">`),
  ];
  const facts = compact([
    post.sample && t('Sample [made-up content]'),
    post.placeName,
    formatDate(new Date(post.createdAt), { timeZone: region.timezone, dateStyle: 'long' }),
    describeSmiles(post.smileCount),
  ]);
  const image = photo
    ? html`<img src="${photoUrl ?? ''}" width="${photo.width}" height="${photo.height}" alt="${alt}">`
    : '';
  const body = html`${image}
<h1>${title}</h1>
<p dir="auto">${linesOf(post.text).join('\n')}</p>
<p><small>${new Markup(facts.map((fact) => html`<bdi>${fact}</bdi>`).join(' · '))}</small></p>`;
  return toAnswer(200, title, head, body);
}

function describeGone(): FileAnswer {
  const title = t('This post is not available');
  return toAnswer(404, title, [], html`<h1>${title}</h1><p>${t('It may have been deleted or hidden.')}</p>`);
}

export async function renderPublicPage(
  { db, settings }: Context,
  id: string,
  host: unknown,
  language: Language,
): Promise<FileAnswer> {
  const row = await findPost(selectPublicPosts(db.sql), id);
  if (!row) return inLanguage(language, describeGone);
  const region = await loadRegion(db.sql, row.regionId);
  return inLanguage(language, () => describePost(toPost(row), region, settings.PUBLIC_URL ?? `http://${host}`));
}
