@import "@ionic/react/css/core.css";
@import "@ionic/react/css/normalize.css";
@import "@ionic/react/css/structure.css";
@import "@fontsource-variable/figtree/wght.css";
@import "@fontsource-variable/fraunces/wght.css";

:root {
  --ground: #faf6ee;
  --surface: #fff;
  --sunken: #f1ebdd;
  --line: #ddd5c3;
  --edge: #837c6c;
  --ink: #17213a;
  --ink-soft: #535b70;
  --cobalt: #1b44a0;
  --on-cobalt: #fff;
  --cobalt-wash: #e5ebf8;
  --panel: #1b44a0;
  --on-panel: #fff;
  --ochre: #e8ab2e;
  --on-ochre: #17213a;
  --caution: #7d4700;
  --caution-wash: #fcefcf;
  --good: #0b6556;
  --good-wash: #dff1ea;
  --emergency: #bd1f17;
  --on-emergency: #fff;
  --emergency-wash: #fce8e4;

  /* A tint in the text's own colour, for what a mouse is over. */
  --hover: color-mix(in srgb, currentcolor 8%, transparent);

  --font-title: "Fraunces Variable", var(--script-fonts, georgia, serif);
  --font-text: "Figtree Variable", var(--script-fonts, system-ui, sans-serif);
  --leading: 1.4;
  --leading-title: 1.2;
  --text-xs: 0.75rem;
  --text-s: 0.875rem;
  --text-m: 1rem;
  /* Large text grows less than small text, as on Android, so that a word still fits a line. */
  --text-l: calc(0.875rem + 6px);
  --text-xl: calc(0.625rem + 18px);
  --radius: 6px;
  --gap: 16px;
  --target: 48px;
  --column: 44rem;

  --ion-font-family: var(--font-text);
  --ion-background-color: var(--ground);
  --ion-text-color: var(--ink);
  --ion-border-color: var(--line);
  --ion-color-primary: var(--cobalt);
  --ion-color-primary-contrast: var(--on-cobalt);
  --ion-color-primary-shade: var(--cobalt);
  --ion-color-primary-tint: var(--cobalt);
  --ion-toolbar-background: var(--ground);
  --ion-tab-bar-background: var(--surface);
  --ion-tab-bar-color: var(--ink-soft);
  --ion-overlay-background-color: var(--surface);
}

/* Our typefaces have Latin letters alone. The device's own draw the rest, so nothing is downloaded. */
:root:lang(ja) {
  --script-fonts: "Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", sans-serif;
}

:root:lang(zh) {
  --script-fonts: "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei UI", sans-serif;
}

:root:lang(ar) {
  --script-fonts: system-ui, "Noto Sans Arabic", sans-serif;
}

:root:is(:lang(ja), :lang(zh), :lang(ar)) {
  --leading: 1.55;
  --leading-title: 1.4;
  line-break: strict;
}

/* The page's own sides, which hold even inside an element with `dir="auto"`. */
:root,
[dir="ltr"] > * {
  --start: left;
  --end: right;
  --forward: 1;
}

:root[dir="rtl"] {
  --start: right;
  --end: left;
  --forward: -1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0f1626;
    --surface: #19233a;
    --sunken: #222e49;
    --line: #2e3b59;
    --edge: #7d89a6;
    --ink: #f1eee6;
    --ink-soft: #adb6cb;
    --cobalt: #a3bdff;
    --on-cobalt: #0f1a36;
    --cobalt-wash: #1f3160;
    --panel: #1d3a80;
    --caution: #f5c96b;
    --caution-wash: #3a2e12;
    --good: #79d6bd;
    --good-wash: #123a35;
    --emergency: #ff8f84;
    --on-emergency: #2b0603;
    --emergency-wash: #43191a;
  }
}

body {
  font-family: var(--font-text);
  line-height: var(--leading);
  background: var(--ground);
  color: var(--ink);
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
ul,
figure {
  margin: 0;
}

h1,
h2 {
  font-family: var(--font-title);
  font-weight: 600;
  line-height: var(--leading-title);
}

/* Japanese has no spaces, and a short line reads badly when it breaks inside a word. */
:where(h1, h2, h3, .btn):lang(ja) {
  word-break: auto-phrase;
}

:where(h1, h2, h3, .btn):lang(de) {
  hyphens: auto;
  hyphenate-limit-chars: 10 4 3;
}

/* Arabic letters join. */
:root:lang(ar) .btn {
  letter-spacing: 0;
}

h2 {
  font-size: var(--text-l);
}

h3 {
  font-size: var(--text-m);
}

label {
  line-height: inherit;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

a {
  color: var(--cobalt);
}

button {
  color: inherit;
  font: inherit;
  background: none;
  cursor: pointer;
}

:focus-visible {
  outline: 3px solid var(--cobalt);
  outline-offset: 2px;
}

.ion-page:focus-visible {
  outline: none;
}

.icon {
  display: inline-block;
  flex: none;
  width: 1em;
  height: 1em;
  fill: currentcolor;
  stroke: currentcolor;
}

.icon-pointing {
  scale: var(--forward) 1;
}

.icon svg {
  display: block;
  width: 100%;
  height: 100%;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 32px;
}

.soft {
  color: var(--ink-soft);
  font-size: var(--text-s);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

/* A screen's one cobalt block. */
.panel {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 20px var(--gap);
  border-bottom: 4px solid var(--ochre);
  border-radius: var(--radius);
  background: var(--panel);
  color: var(--on-panel);
}

.panel h2 {
  text-align: var(--start);
  margin-bottom: 4px;
  font-size: var(--text-xl);
}

/* Lays the tile pattern over a block, in its text colour. */
.tiled {
  position: relative;
  isolation: isolate;
  overflow: hidden;
}

.tiled::before {
  content: "";
  position: absolute;
  inset: 0;
  z-index: -1;
  background: currentcolor;
  opacity: 0.16;
  mask:
    url("./tiles.svg") var(--end) top / 56px,
    linear-gradient(to var(--start), #000 10%, transparent 75%);
  mask-composite: intersect;
}

@media (hover: hover) {
  :is(.btn:not(:disabled), :is(a, button).row-body, .ask-button, .guide-card, .listing-action):hover,
  .chip:hover > span {
    background-image: linear-gradient(var(--hover), var(--hover));
  }
}

.tone-plain {
  --tone: var(--ink-soft);
  --wash: var(--sunken);
}

.tone-info {
  --tone: var(--cobalt);
  --wash: var(--cobalt-wash);
}

.tone-good {
  --tone: var(--good);
  --wash: var(--good-wash);
}

.tone-caution {
  --tone: var(--caution);
  --wash: var(--caution-wash);
}

.tone-emergency {
  --tone: var(--emergency);
  --wash: var(--emergency-wash);
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    /* biome-ignore lint/complexity/noImportantStyles: it must beat every other rule */
    transition: none !important;
  }
}
