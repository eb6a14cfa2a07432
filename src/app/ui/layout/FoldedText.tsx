import { type ReactNode, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { linesOf } from '../../../contract/values/lines.ts';
import { Button } from '../controls/Button.tsx';

const SHOWN_LINES = 12;

/** What someone else wrote. Line breaks cost its writer nothing, so they cannot take over the reader's screen. */
export function FoldedText({ text, className }: { text: string; className?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const lines = linesOf(text);
  const isLong = lines.length > SHOWN_LINES;
  return (
    <>
      <p className={className} dir="auto">
        {isLong && !isOpen ? `${lines.slice(0, SHOWN_LINES).join('\n').trimEnd()}…` : lines.join('\n')}
      </p>
      {isLong && (
        <Button small look="quiet" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          {isOpen ? t('Show less') : t('Read all [unfold a long text]')}
        </Button>
      )}
    </>
  );
}
