import './toast.css';

const SHOWN_MS = 5000;

function say(regionId: string, className: string, message: string): void {
  const line = Object.assign(document.createElement('p'), { className, textContent: message });
  document.getElementById(regionId)?.replaceChildren(line);
  setTimeout(() => line.remove(), SHOWN_MS);
}

/** A passing word on something that needs no answer. */
export const showToast = (message: string): void => say('toasts', 'toast', message);

/** For when what it says could be taken for news of something that has just failed. */
export const hideToast = (): void => document.getElementById('toasts')?.replaceChildren();

/** For screen readers alone: what others see as a count or a badge that changes. */
export const announce = (message: string): void => say('news', 'unseen', message);
