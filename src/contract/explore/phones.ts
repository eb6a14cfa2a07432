export interface Phone {
  text: string;
  /** A `tel:` address; undefined when the text holds no number. */
  href: string | undefined;
}

/** A listing may give several numbers, with remarks. */
export function phonesIn(text: string): Phone[] {
  return text
    .split(/[;,]|\s+or\s+|\/\s*(?=\+)/)
    .map((part) => part.trim())
    .filter(Boolean)
    .map((part) => {
      // The 0 in "+44 (0)20" is dialled only from inside the country.
      const number = /\+?\(?\d[\d\s()./\-‑–]+\d/.exec(part.replace(/(?<=\+\d+\s*)\(0\)/, ''))?.[0];
      return { text: part, href: number && `tel:${number.replace(/[^+\d]/g, '')}` };
    });
}
