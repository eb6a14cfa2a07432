import { bookOutline, footstepsOutline, locationOutline } from 'ionicons/icons';
import type { ChatCard } from '../../../contract/chat.ts';
import { listingTitle } from '../../../contract/explore/types.ts';
import { type Business, guidePath, listingPath } from '../../../contract/explore.ts';
import type { Words } from '../../../contract/language/words.ts';
import { msg } from '../../../contract/language/words.ts';
import { walkaboutPath } from '../../../contract/walkabouts.ts';

export const CARD_KINDS: Record<ChatCard['kind'], { label: Words; icon: string; pathOf(id: string): string }> = {
  listing: { label: msg('Place'), icon: locationOutline, pathOf: listingPath },
  guide: { label: msg('Guide'), icon: bookOutline, pathOf: guidePath },
  walkabout: { label: msg('Walkabout'), icon: footstepsOutline, pathOf: walkaboutPath },
};

export function cardOf(listing: Business): ChatCard {
  return { kind: 'listing', id: listing.id, title: listingTitle(listing) };
}
