import { type ComponentType, createContext, Fragment, type ReactNode, Suspense, use } from 'react';
import type { ChatCard, ChatCategory, Conversation, Message } from '../../contract/chat.ts';
import type { Business } from '../../contract/explore.ts';
import type { City } from '../../contract/regions.ts';
import type { Walkabout } from '../../contract/walkabouts.ts';
import { Boundary } from './Boundary.tsx';
import { useStore } from './context.ts';
import type { FieldUpload } from './form-uploads.ts';
import { hasStarted } from './started.ts';

/** The places where one feature shows something on another's screen, with what each is given. */
interface SlotProps {
  /** On every screen, signed in or not: beside the title, under it, and at the bottom. */
  headerEnd: object;
  banner: { isTab: boolean };
  dock: object;
  /** Mounted once for a session, above the router's screens. */
  background: object;
  signIn: object;
  /** Beside the button. */
  signUp: object;
  signOutWarning: object;
  regionPicker: object;
  uncoveredCity: { city: City };
  /** Under the emergency numbers, signed in or not. */
  emergencyHelp: object;
  askTop: object;
  askButton: { category: ChatCategory };
  chatTop: { conversation: Conversation };
  chatActions: { conversation: Conversation };
  chatWaiting: { conversation: Conversation };
  /** While a traveller waits. `texts` is what they have written, sent or not. */
  chatAnswer: { conversation: Conversation; texts: string[] };
  cardPicker: { regionId: string; placesOnly: boolean; onPick(card: ChatCard): void };
  chatCard: { card: ChatCard; regionId: string };
  /** For the traveller, under the messages of a chat that has cards. */
  afterCards: { conversation: Conversation; cards: ChatCard[] };
  /** Under each text that an expert wrote in a local-advice chat. */
  ownReply: { message: Message };
  /** Above the list of all a region's favourites. */
  favourites: { regionId: string; count: number };
  listingEnd: { listing: Business };
  /** Under the map. `fromOrder` is the current stop. */
  privateWalk: { walk: Walkabout; fromOrder: number };
  /** On the screen of a listing or guide that has a recording. `path` leads back to that screen. */
  audioGuide: { audioUrl: string; title: string; path: string };
  /** In the sheet beside an expert's text box. `insert` adds to what is typed there. */
  expertTools: { insert(text: string): void };
  /** In an editor's form: records or uploads audio. */
  audioField: { audioUrl: string | null; upload: FieldUpload; onRemove(): void };
  staffWork: object;
  /** Rows of a list. */
  staffTools: object;
  profileRows: object;
  accountRows: object;
  profileSections: object;
  /** Inside the Ask or Staff tab's button. */
  homeTabBadge: object;
}

export interface AppFeature {
  name: string;
  screens?: {
    path: string;
    /** Made with `lazy`, unless it is needed for the first screen. */
    Screen: ComponentType;
    /** By default, people who are signed in and have a region. A newcomer has none yet. */
    for?: 'signedOut' | 'newcomer' | 'anyone';
    hidesTabs?: boolean;
  }[];
  slots?: { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };
}

export const FeaturesContext = createContext<AppFeature[]>([]);

/** No screen's own boundary is around these, so a part that failed would blank the whole app. */
const UNGUARDED = new Set<keyof SlotProps>(['background', 'dock', 'homeTabBadge']);

export function Slot<Name extends keyof SlotProps>({ name, ...props }: { name: Name } & SlotProps[Name]): ReactNode {
  const isStarted = useStore(hasStarted);
  const Guard = UNGUARDED.has(name) ? Boundary : Fragment;
  return use(FeaturesContext).map((feature) => {
    const Part = feature.slots?.[name] as ComponentType<object> | undefined;
    // A lazy part is an object, and its code must not compete with the first screen.
    const isDue = isStarted || typeof Part === 'function';
    return (
      Part &&
      isDue && (
        <Guard key={feature.name}>
          <Suspense>
            <Part {...props} />
          </Suspense>
        </Guard>
      )
    );
  });
}
