import type { ComponentProps, ReactNode } from 'react';
import { useAction } from '../../runtime/action.ts';
import { messageOf } from '../../runtime/errors.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { showToast } from '../../ui/feedback/toast.ts';

/** For a row's own action, which has no room to show a failure beside it. */
export function ActionButton({
  work,
  ...button
}: ComponentProps<typeof Button> & { work(): Promise<unknown> }): ReactNode {
  const action = useAction(() => work().catch((error: unknown) => showToast(messageOf(error))));
  return <Button small look="outline" busy={action.isBusy} onClick={action.run} {...button} />;
}
