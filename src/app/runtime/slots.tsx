import { type ComponentType, createContext, Fragment, type ReactNode, use } from 'react';
import type { ChatCard, ChatCategory, Conversation } from '../../contract/chat.ts';
import type { Business } from '../../contract/explore.ts';
import type { Walkabout } from '../../contract/walkabouts.ts';
import { Boundary } from './Boundary.tsx';

/** Places that several features add to, in the order of `shell/features.ts`, with what each part is given. */
interface SharedSlots {
  /** Under every screen's title, signed in or not. */
  banner: { isTab: boolean };
  /** Mounted once for a session, above the router's screens. */
  background: object;
  signOutWarning: object;
  regionPicker: object;
  askTop: object;
  chatWaiting: { conversation: Conversation };
  staffWork: object;
  /** Rows of a list. */
  staffTools: object;
  profileRows: object;
  accountRows: object;
  profileSections: object;
}

/** Single parts that their screen cannot import without a cycle. Each is named after its feature and its file. */
interface NamedSlots {
  /** While a traveller waits. `texts` is what they have written, sent or not. */
  'answers.ChatAnswer': { conversation: Conversation; texts: string[] };
  /** Under the emergency numbers, signed in or not. */
  'assist.AskForHelp': object;
  'assist.ChatTop': { conversation: Conversation };
  'emergency.SosButton': object;
  'phrases.SosLinks': object;
  'private-walks.AskAboutPlace': { listing: Business };
  'private-walks.CardPicker': { regionId: string; placesOnly: boolean; onPick(card: ChatCard): void };
  'private-walks.ChatCard': { card: ChatCard; regionId: string };
  /** For the traveller, under the messages of a chat that has cards. */
  'private-walks.ChatWalk': { conversation: Conversation; cards: ChatCard[] };
  /** Under the map. `fromOrder` is the current stop. */
  'private-walks.ClosedStops': { walk: Walkabout; fromOrder: number };
  /** Above the list of all a region's favourites. */
  'private-walks.FavouritesWalk': { regionId: string; count: number };
  'staffing.CoverLine': { category: ChatCategory };
  /** In the sheet beside an expert's text box. `insert` adds to what is typed there. */
  'staffing.ReplyPicker': { insert(text: string): void };
  /** On the screen of a listing or guide that has a recording. `path` leads back to that screen. */
  'walkabouts.AudioGuide': { audioUrl: string; title: string; path: string };
  'walkabouts.MiniPlayer': object;
}

type SlotProps = SharedSlots & NamedSlots;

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
const UNGUARDED = new Set<keyof SlotProps>(['background', 'walkabouts.MiniPlayer']);

export function Slot<Name extends keyof SlotProps>({ name, ...props }: { name: Name } & SlotProps[Name]): ReactNode {
  const Guard = UNGUARDED.has(name) ? Boundary : Fragment;
  return use(FeaturesContext).map((feature) => {
    const Part = feature.slots?.[name] as ComponentType<object> | undefined;
    return (
      Part && (
        <Guard key={feature.name}>
          <Part {...props} />
        </Guard>
      )
    );
  });
}
