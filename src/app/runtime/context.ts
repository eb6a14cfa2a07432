import { createContext, use, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { User } from '../../contract/account.ts';
import type { EventKind } from '../../contract/realtime.ts';
import type { Services } from './services.ts';
import type { Session, Sessions } from './session.ts';
import type { Store } from './store.ts';

export type AppServices = Services & { sessions: Sessions };

export const ServicesContext = createContext<AppServices | undefined>(undefined);
export const SessionContext = createContext<Session | undefined>(undefined);

export function useStore<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('Used outside the app');
  return services;
}

/** For parts that are also shown while signed out. */
export function useOptionalSession(): Session | undefined {
  return use(SessionContext);
}

export function useSession(): Session {
  const session = useOptionalSession();
  if (!session) throw new Error('Used while signed out');
  return session;
}

export function useUser(): User {
  return useStore(useSession().user);
}

export function useEngine<Engine>(create: (session: Session) => Engine): Engine {
  return useSession().engine(create);
}

export function useIsOnline(): boolean {
  return useStore(useServices().connection.isOnline);
}

export function useEvent<Data>(kind: EventKind<Data>, listener: (data: Data) => void): void {
  const { live } = useSession();
  const onEvent = useEffectEvent(listener);
  useEffect(() => live.on(kind, (data) => onEvent(data)), [live, kind]);
}
