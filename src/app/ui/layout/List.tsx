import { chevronForward } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { Button } from '../controls/Button.tsx';
import { Icon } from '../controls/Icon.tsx';
import { Pressable, type PressableProps } from '../controls/Pressable.tsx';
import type { Tone } from '../feedback/tone.ts';
import './List.css';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <section className="stack">
      <div className="section-head">
        <h2>{title}</h2>
        {action}
      </div>
      {children}
    </section>
  );
}

export function Card({ className = '', children }: { className?: string; children: ReactNode }): ReactNode {
  return <div className={`card stack ${className}`}>{children}</div>;
}

export function List({ children }: { children: ReactNode }): ReactNode {
  return <ul className="list">{children}</ul>;
}

export function Tile({ icon, tone = 'info' }: { icon: string; tone?: Tone }): ReactNode {
  return (
    <span className={`tile tone-${tone}`}>
      <Icon icon={icon} />
    </span>
  );
}

interface RowProps extends Pick<PressableProps, 'to' | 'href' | 'onClick' | 'aria-current'> {
  icon?: string;
  tone?: Tone;
  title: ReactNode;
  detail?: ReactNode;
  /** Part of the row, such as a time or a badge. */
  end?: ReactNode;
  /** A control of its own beside the row. */
  action?: ReactNode;
}

export function Row({ icon, tone, title, detail, end, action, ...press }: RowProps): ReactNode {
  const isPressable = press.to ?? press.href ?? press.onClick;
  const Body = isPressable ? Pressable : 'div';
  return (
    <li className="row">
      <Body className="row-body" {...press}>
        {icon && <Tile icon={icon} tone={tone} />}
        <span className="row-text">
          <span className="row-title" dir="auto">
            {title}
          </span>
          {detail && <span className="row-detail soft">{detail}</span>}
        </span>
        {end ? <span className="row-end soft">{end}</span> : isPressable && !action && <Icon icon={chevronForward} />}
      </Body>
      {action && <span className="row-action">{action}</span>}
    </li>
  );
}

export function ShowMore({ of }: { of: { hasMore: boolean; isLoadingMore: boolean; loadMore(): void } }): ReactNode {
  if (!of.hasMore) return null;
  return (
    <Button look="quiet" busy={of.isLoadingMore} onClick={of.loadMore}>
      {t('Show more')}
    </Button>
  );
}
