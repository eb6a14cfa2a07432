.form {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
}

.field {
  display: flex;
  flex-direction: column;
}

.field > label {
  margin-bottom: 6px;
  font-size: var(--text-s);
  font-weight: 650;
}

.field > p:not(:empty) {
  margin-top: 6px;
}

.input {
  width: 100%;
  min-height: var(--target);
  padding: 11px 12px;
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--ink);
  font: inherit;
  outline-offset: -1px;
  outline-width: 2px;
}

.input::placeholder {
  color: var(--ink-soft);
  opacity: 1;
}

select.input {
  padding-inline-end: 32px;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--ink-soft) 50%),
    linear-gradient(135deg, var(--ink-soft) 50%, transparent 50%);
  background-position:
    right 18px center,
    right 12px center;
  background-size: 6px 6px;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}

[dir="rtl"] select.input {
  background-position:
    left 12px center,
    left 18px center;
}

/* With nothing typed, `dir="auto"` means left to right. */
[dir="rtl"] .input[dir="auto"]:placeholder-shown {
  direction: rtl;
}

input.input {
  text-align: var(--start);
}

textarea.input {
  resize: vertical;
}

/* A short box grows with what is in it, instead of cutting a line in half. */
textarea.input[rows="2"] {
  min-height: calc(2lh + 24px);
  max-height: 40dvh;
  field-sizing: content;
}

.input[aria-invalid="true"] {
  border-color: var(--caution);
  outline-color: var(--caution);
  box-shadow: inset 0 0 0 1px var(--caution);
}

.field-error {
  color: var(--caution);
  font-size: var(--text-s);
  font-weight: 650;
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.switch label {
  font-weight: 650;
}

.switch button {
  position: relative;
  flex: none;
  width: 52px;
  height: 44px;
  padding: 0;
}

.switch button::before,
.switch button::after {
  content: "";
  position: absolute;
  inset: 7px 0;
  border-radius: 15px;
  background: var(--edge);
}

.switch button::after {
  inset-block: 10px;
  inset-inline: 3px 25px;
  background: var(--surface);
  transition: translate 0.15s;
}

.switch [aria-checked="true"]::before {
  background: var(--good);
}

.switch [aria-checked="true"]::after {
  translate: calc(22px * var(--forward));
}
