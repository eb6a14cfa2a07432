import './toast.css';

const TOAST_MS = 5000;

/** A passing word on something that needs no answer. */
export function showToast(message: string): void {
  const toast = Object.assign(document.createElement('p'), { className: 'toast', textContent: message });
  document.getElementById('toasts')?.replaceChildren(toast);
  setTimeout(() => toast.remove(), TOAST_MS);
}
