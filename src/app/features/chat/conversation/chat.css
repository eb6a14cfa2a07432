.chat {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.chat-top {
  flex: none;
  max-height: 40%;
  overflow-y: auto;
}

.chat-actions {
  display: flex;
  flex: none;
}

/* Reversed, so that the latest message stays in view as the keyboard opens or earlier ones load. */
.chat-scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  outline-offset: -3px;
}

/* Scrolling back down can stop a pixel off, where the browser would hold the view still and hide what comes next. */
.chat-scroller[data-at-end="true"] {
  overflow-anchor: none;
}

.chat-column,
.chat-log {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.chat-column {
  width: 100%;
  max-width: var(--column);
  margin-inline: auto;
  padding: 12px 12px 4px;
}

.chat-end {
  margin-top: -6px;
  scroll-margin-bottom: 4rem;
}

.chat-news {
  position: relative;
}

.chat-news > .btn {
  position: absolute;
  bottom: 8px;
  inset-inline: 0;
  width: fit-content;
  margin-inline: auto;
}

.chat-lost {
  flex: 1;
  overflow-y: auto;
}

.chat-day {
  margin: 8px auto;
  color: var(--ink-soft);
  font-size: var(--text-xs);
  font-weight: 650;
}

.chat-waiting {
  padding-block: var(--gap);
}

/* Above a keyboard there is room for the latest message or for the notices, not both. */
@media (max-height: 500px) {
  .chat:has(textarea:focus) .chat-waiting > :not(.chat-waiting-line, .answer-danger) {
    display: none;
  }
}

.chat-waiting-line {
  display: flex;
  flex-direction: column;
  align-items: center;
  color: var(--cobalt);
}

.chat-typing {
  min-height: 1.4em;
}

.bubble {
  position: relative;
  align-self: flex-start;
  max-width: min(85%, 30rem);
  padding: 8px 12px 5px;
  border: 1px solid var(--line);
  border-radius: 12px;
  border-end-start-radius: 2px;
  background: var(--surface);
  white-space: pre-wrap;
  user-select: text;
}

.bubble p a {
  color: inherit;
  font-weight: 650;
}

/* Split over two lines from right to left, a number would be read in the wrong order. */
.bubble p a[href^="tel:"] {
  display: inline-block;
}

.bubble footer {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 4px;
  margin-top: 2px;
  font-size: var(--text-xs);
  opacity: 0.8;
}

.bubble-mine {
  align-self: flex-end;
  border-color: transparent;
  border-radius: 12px;
  border-end-end-radius: 2px;
  background: var(--panel);
  color: var(--on-panel);
}

.bubble-unsent {
  border: 1px dashed var(--cobalt);
  background: var(--cobalt-wash);
  color: var(--ink);
}

.bubble-refusal {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  gap: 4px;
  margin-bottom: 8px;
  color: var(--caution);
  font-size: var(--text-s);
  text-align: end;
}

.bubble-refusal > .cluster {
  justify-content: flex-end;
}

.bubble-photo-button {
  display: block;
  padding: 0;
}

.bubble-photo {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: min(240px, 62vw);
  aspect-ratio: 4 / 3;
  margin: -4px -8px 0;
  border-radius: 8px;
  background: var(--sunken);
  color: var(--ink-soft);
  overflow: hidden;
}

.bubble-photo img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.chat-photo-whole {
  max-height: 72dvh;
  overflow: auto;
}

.chat-photo-whole img {
  display: block;
  width: 100%;
}

.chat-photo-whole[data-shape="usual"] img {
  max-height: inherit;
  object-fit: contain;
}

.chat-photo-whole[data-shape="wide"] img {
  width: auto;
  max-width: none;
  height: min(50dvh, 400px);
}

.bubble-place {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: -4px -8px 0;
  padding-block: 10px;
  padding-inline: 8px 28px;
  border-radius: 8px;
  line-height: 1.35;
  text-align: start;
}

.bubble-place > .icon {
  font-size: 28px;
}

.bubble-place > span {
  display: flex;
  flex-direction: column;
}

.chat-bottom {
  anchor-name: --composer;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 8px max(8px, (100% - var(--column)) / 2 + 12px);
  border-top: 1px solid var(--line);
  background: var(--surface);
}

.composer {
  display: flex;
  align-items: flex-end;
  gap: 6px;
}

.composer textarea.input {
  min-height: 44px;
  max-height: 25dvh;
  padding-block: 10px;
  resize: none;
  field-sizing: content;
}

.chat-closed {
  align-items: center;
  gap: 2px;
  padding-block: 12px;
}

.chat-closed fieldset {
  text-align: center;
}

.chat-closed legend {
  margin-inline: auto;
}
