/** Someone who is signed out has no drafts, so their forms cross the reload here. A password is never written down. */
const FIELDS = ['email', 'displayName'] as const;
type Name = (typeof FIELDS)[number];

const keyOf = (name: Name): string => `typed ${name}`;

const carried = new Map(FIELDS.map((name) => [name, sessionStorage.getItem(keyOf(name))]));
for (const name of FIELDS) sessionStorage.removeItem(keyOf(name));

export const typedBeforeReload = (name: Name): string => carried.get(name) ?? '';

/** The next person to sign in here starts with empty fields. */
export const forgetTyped = (): void => carried.clear();

export function reloadKeepingTyped(): void {
  for (const name of FIELDS) {
    for (const { value } of document.querySelectorAll<HTMLInputElement>(`input[name=${name}]`))
      if (value) sessionStorage.setItem(keyOf(name), value);
  }
  location.reload();
}
