import type { ReactNode } from 'react';
import { displayName } from '../../../../contract/language/formats.ts';
import type { Language } from '../../../../contract/language/languages.ts';
import { t } from '../../../../contract/language/words.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { List, Row, Section } from '../../../ui/layout/List.tsx';
import { Sheet } from '../../../ui/layout/Sheet.tsx';
import { describeStop } from './describe-stop.tsx';
import type { Editing } from './editing.ts';
import { StopWordsFields } from './StopWordsFields.tsx';
import { rewordStop, uploadPlace, wordsOfStop } from './translating.ts';

interface StopTranslationsProps {
  editing: Editing;
  language: Language;
  /** The stop whose form is open. */
  openKey: string | undefined;
  onOpen(key: string | undefined): void;
}

/** The stops' words and audio in one language. Their order, places and pictures are the original's. */
export function StopTranslations({ editing, language, openKey, onOpen }: StopTranslationsProps): ReactNode {
  const {
    edits: { stops },
    uploads,
  } = editing;
  const open = stops.find(({ key }) => key === openKey);
  const close = (): void => onOpen(undefined);
  return (
    <Section title={t('Stops [of a walk]')}>
      <List>
        {stops.map((stop, index) => (
          <Row
            key={stop.key}
            title={`${index + 1}. ${wordsOfStop(stop, language).title || stop.title || t('Unnamed stop')}`}
            detail={describeStop(stop, uploads, language)}
            onClick={() => onOpen(stop.key)}
          />
        ))}
      </List>
      <p className="soft">{t('A stop with no audio here plays the original’s. Add and move stops in the original.')}</p>
      {open && (
        <Sheet
          title={`${t('Stop {number}', { number: stops.indexOf(open) + 1 })} · ${displayName('language', language)}`}
          isOpen
          onClose={close}
        >
          <StopWordsFields
            words={wordsOfStop(open, language)}
            original={open}
            audio={uploads.at(uploadPlace(open.key, language), 'audio')}
            onChange={(changes) => editing.changeStop(open.key, rewordStop(open, language, changes))}
          />
          <Button onClick={close}>{t('Done')}</Button>
        </Sheet>
      )}
    </Section>
  );
}
