import { languageOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { NAME_LANGUAGES, NameKey } from '../../../contract/explore/names.ts';
import { t } from '../../../contract/language/words.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Text } from './EditorScreen.tsx';
import type { Editor } from './editor.ts';
import type { ListingValues } from './kinds.ts';

/** Folded away for the many places that have none. Those that it has are shown, so that a renaming can correct them. */
export function NameFields({ editor, values }: { editor: Editor<ListingValues>; values: ListingValues }): ReactNode {
  const [isOpen, setIsOpen] = useState(() => NameKey.options.some((key) => values[`names.${key}`] !== ''));
  if (!isOpen) {
    return (
      <div className="cluster">
        <Button small look="quiet" icon={languageOutline} onClick={() => setIsOpen(true)}>
          {t('Names in other languages')}
        </Button>
      </div>
    );
  }
  return (
    <fieldset className="editor-group">
      <legend>{t('Names in other languages')}</legend>
      <div className="editor-names">
        {NAME_LANGUAGES.map((language) => (
          <Text key={language} editor={editor} name={`names.${language}`} />
        ))}
      </div>
      <Text editor={editor} name="names.other" hint={t('For the search only. Put a semicolon between names.')} />
    </fieldset>
  );
}
