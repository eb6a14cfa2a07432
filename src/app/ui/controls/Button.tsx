import { IonSpinner } from '@ionic/react';
import type { ReactNode } from 'react';
import { Icon } from './Icon.tsx';
import { Pressable, type PressableProps } from './Pressable.tsx';
import './Button.css';

interface ButtonProps extends PressableProps {
  look?: 'main' | 'outline' | 'quiet' | 'emergency';
  icon?: string;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  look = 'main',
  icon,
  small,
  busy,
  disabled,
  className = '',
  children,
  ...rest
}: ButtonProps): ReactNode {
  return (
    <Pressable
      className={`btn btn-${look} ${small ? 'btn-small' : ''} ${className}`}
      disabled={disabled || busy}
      {...rest}
    >
      {busy ? <IonSpinner name="crescent" aria-hidden="true" /> : icon && <Icon icon={icon} />}
      {children}
    </Pressable>
  );
}

export function IconButton({
  label,
  look = 'quiet',
  ...rest
}: ButtonProps & { icon: string; label: string }): ReactNode {
  return <Button look={look} className="btn-icon" aria-label={label} {...rest} />;
}
