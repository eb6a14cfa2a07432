import type { AriaAttributes, MouseEvent, ReactNode } from 'react';
import { useFollowLink } from '../../runtime/navigation.tsx';

export interface PressableProps extends AriaAttributes {
  /** A screen of the app. */
  to?: string;
  /** An address outside it, such as `tel:`. */
  href?: string;
  onClick?: () => void;
  type?: 'button' | 'submit';
  form?: string;
  disabled?: boolean;
  className?: string;
  children?: ReactNode;
}

/** A real link or a real button, whichever the action is. */
export function Pressable({ to, href, onClick, type = 'button', form, disabled, ...rest }: PressableProps): ReactNode {
  const followLink = useFollowLink();
  function follow(event: MouseEvent): void {
    onClick?.();
    if (to === undefined || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    followLink(to);
  }
  const address = disabled ? undefined : (to ?? href);
  if (!address) return <button type={type} form={form} disabled={disabled} onClick={() => onClick?.()} {...rest} />;
  return (
    <a
      href={address}
      target={href?.startsWith('http') ? '_blank' : undefined}
      rel="noreferrer"
      onClick={follow}
      {...rest}
    />
  );
}
