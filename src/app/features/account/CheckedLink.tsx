import { unlinkOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useLocation } from 'react-router-dom';
import { isTemporary } from '../../../contract/client.ts';
import { t } from '../../../contract/language/words.ts';
import { messageOf } from '../../runtime/errors.ts';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';

interface LinkProps<Data> {
  check(token: string): Promise<Data>;
  /** The way on when the link does not work. */
  otherwise: ReactNode;
  children(data: Data, token: string): ReactNode;
}

/** It serves people who are signed out too, and so have no cache of queries. */
function Checked<Data>({ token, check, otherwise, children }: LinkProps<Data> & { token: string }): ReactNode {
  const [{ data, error }, setOutcome] = useState<{ data?: Data; error?: unknown }>({});
  function ask(): void {
    setOutcome({});
    check(token).then(
      (found) => setOutcome({ data: found }),
      (failure: unknown) => setOutcome({ error: failure }),
    );
  }
  const askFirst = useEffectEvent(ask);
  useEffect(() => askFirst(), []);

  if (!error || isTemporary(error))
    return <Loaded from={{ data, error, retry: ask }}>{(found) => children(found, token)}</Loaded>;
  return (
    <Empty icon={unlinkOutline} title={t('This link no longer works')} action={otherwise}>
      {messageOf(error)}
    </Empty>
  );
}

/** Asks whether the link that opened this screen still works, before anything is typed. */
export function CheckedLink<Data>(props: LinkProps<Data>): ReactNode {
  const { pathname, hash, search } = useLocation();
  // Firebase's mails put it in the query.
  const inAddress = new URLSearchParams(search).get('oobCode') ?? hash.slice(1);
  const [link, setLink] = useState({ pathname, token: inAddress });
  // The address is that of whichever screen is on top, and this one keeps its form meanwhile.
  if (pathname === link.pathname && inAddress && inAddress !== link.token) setLink({ pathname, token: inAddress });
  if (link.token) return <Checked key={link.token} token={link.token} {...props} />;
  return (
    <Empty icon={unlinkOutline} title={t('This link is incomplete')} action={props.otherwise}>
      {t('Open the whole link, exactly as it was sent to you.')}
    </Empty>
  );
}
