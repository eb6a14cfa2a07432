import { type ReactNode, useState } from 'react';
import { formatPosition, Position } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import type { Editor, Obstacle } from './editor.ts';
import type { Kind } from './kinds.ts';
import type { Choice } from './merge.ts';

function describe(value: unknown): string {
  const position = Position.safeParse(value).data;
  return position ? formatPosition(position) : String(value ?? '') || t('Nothing [an empty field]');
}

interface ClashesProps<Values> {
  kind: Kind<Values>;
  obstacle: Extract<Obstacle<Values>, { type: 'clash' }>;
}

function Clashes<Values>({ kind, obstacle: { clashes, settle } }: ClashesProps<Values>): ReactNode {
  const [choices, setChoices] = useState<Partial<Record<keyof Values, Choice>>>({});
  return (
    <>
      <p>{t('You both changed the same thing. Choose what to keep; all other changes, theirs and yours, are kept.')}</p>
      {clashes.map(({ field, mine, theirs }) => {
        const options: [Choice, string, string][] = [
          ['mine', t('Yours [version of a text]'), describe(mine)],
          ['theirs', t('Theirs [version of a text]'), describe(theirs)],
        ];
        if (kind.prose.includes(field))
          options.push(['both', t('Both [version of a text]'), t('Yours, then theirs [version of a text]')]);
        return (
          <fieldset key={String(field)} className="editor-group">
            <legend>{kind.labels[field]()}</legend>
            {options.map(([choice, title, text]) => (
              <label key={choice} className="editor-choice">
                <input
                  type="radio"
                  name={String(field)}
                  checked={choices[field] === choice}
                  onChange={() => setChoices({ ...choices, [field]: choice })}
                />
                <span>
                  <b>{title}</b> <span dir="auto">{text}</span>
                </span>
              </label>
            ))}
          </fieldset>
        );
      })}
      <Button disabled={clashes.some(({ field }) => !choices[field])} onClick={() => settle(choices)}>
        {t('Save these choices')}
      </Button>
    </>
  );
}

export function ObstacleSheet<Values>({ editor: { kind, obstacle, dismiss } }: { editor: Editor<Values> }): ReactNode {
  if (!obstacle) return null;
  const title = obstacle.type === 'clash' ? kind.texts.changedByAnother : kind.texts.deletedByAnother;
  return (
    <Sheet title={title()} isOpen onClose={dismiss}>
      {obstacle.type === 'clash' ? (
        <Clashes kind={kind} obstacle={obstacle} />
      ) : (
        <>
          <p>{t('What you typed is still here. Its images and audio went with it.')}</p>
          <Button onClick={obstacle.saveAsNew}>{kind.texts.saveAsNew()}</Button>
        </>
      )}
    </Sheet>
  );
}
