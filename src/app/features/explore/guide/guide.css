.guide-picture {
  display: block;
  width: 100%;
  border-radius: var(--radius);
  outline: 1px solid var(--line);
  outline-offset: -1px;
  object-fit: cover;
}

.guide-picture-blank {
  aspect-ratio: 16 / 9;
  background: var(--panel);
  color: var(--on-panel);
}

.guide-body {
  display: flex;
  flex-direction: column;
  gap: 14px;
  font-size: 1.0625rem;
  line-height: 1.55;
}

.guide-body > :is(h2, h3):not(:first-child) {
  margin-top: 12px;
}

.guide-body :is(ul, ol) {
  display: grid;
  gap: 8px;
  margin: 0;
  padding-inline-start: 22px;
}

.guide-body li::marker {
  color: var(--cobalt);
  font-weight: 700;
}

.guide-body a {
  font-weight: 600;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.guide-body blockquote {
  margin: 0;
  padding: 12px var(--gap);
  border-inline-start: 3px solid var(--ochre);
  background: var(--sunken);
}

.guide-body pre {
  white-space: pre-wrap;
}

.guide-body hr {
  width: 100%;
  height: 1px;
  background: var(--line);
}

.guide-heading > .guide-picture {
  aspect-ratio: 16 / 9;
}

.guide-heading > h2 {
  margin-top: 4px;
  font-size: var(--text-xl);
}

.guide-heading > p {
  color: var(--ink-soft);
  font-size: 1.125rem;
}
