import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { assistApi, type NewAssistRequest } from '../../../contract/assist.ts';
import { Unreachable } from '../../../contract/client.ts';
import { Problem } from '../../../contract/problem.ts';
import { useEngine, useSession } from '../../runtime/context.ts';
import { refetch } from '../../runtime/queries.ts';
import { createRequests } from './queries.ts';

const RETRY_MS = 4000;
/** Later than this, a request that goes out by itself would mislead. */
const KEEP_TRYING_MS = 120_000;

interface Attempt {
  id: string;
  body: NewAssistRequest;
  until: number;
}

interface SendingOptions {
  sentAs: string | undefined;
  onSentAs(id: string | undefined): void;
  onConfirmed(id: string): void;
}

export interface Sending {
  /** Fails only when the server has refused. */
  send(body: NewAssistRequest): Promise<void>;
  isRetrying: boolean;
  /** The refusal that met a retry. */
  error: unknown;
}

export function useSending({ sentAs, onSentAs, onConfirmed }: SendingOptions): Sending {
  const session = useSession();
  const requests = useEngine(createRequests);
  const [unanswered, setUnanswered] = useState<Attempt>();
  const [error, setError] = useState<unknown>();

  async function attempt({ id, body, until }: Attempt): Promise<void> {
    try {
      requests.receive(await session.api(assistApi.request, { params: { id }, body }));
    } catch (failure) {
      if (failure instanceof Unreachable || (failure instanceof Problem && failure.status >= 500)) {
        return setUnanswered({ id, body, until });
      }
      void refetch(session, assistApi.list);
      // Otherwise an earlier attempt was stored, and the form has been edited since.
      if (!(failure instanceof Problem && failure.code === 'id_reused')) {
        setUnanswered(undefined);
        onSentAs(undefined);
        throw failure;
      }
    }
    setUnanswered(undefined);
    onConfirmed(id);
  }

  const retry = useEffectEvent((last: Attempt) =>
    Date.now() < last.until ? attempt(last).catch(setError) : setUnanswered(undefined),
  );
  useEffect(() => {
    const timer = unanswered && setTimeout(() => retry(unanswered), RETRY_MS);
    return () => clearTimeout(timer);
  }, [unanswered]);

  function send(body: NewAssistRequest): Promise<void> {
    const id = sentAs ?? uuid();
    onSentAs(id);
    setError(undefined);
    setUnanswered(undefined);
    return attempt({ id, body, until: Date.now() + KEEP_TRYING_MS });
  }

  return { send, isRetrying: unanswered !== undefined, error };
}
