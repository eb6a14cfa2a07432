import { useServices } from '../../runtime/context.ts';

/** The organisation's support contact, where it has set one. */
export function useSupport(): { label: string; href: string } | undefined {
  const contact = useServices().settings.supportContact;
  return contact ? { label: contact, href: /^https?:/.test(contact) ? contact : `mailto:${contact}` } : undefined;
}
