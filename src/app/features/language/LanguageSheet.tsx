import { IonSpinner } from '@ionic/react';
import { checkmark } from 'ionicons/icons';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { LANGUAGE_CODES, LANGUAGES } from '../../../contract/language/languages.ts';
import { currentVoice, t } from '../../../contract/language/words.ts';
import { useOptionalSession } from '../../runtime/context.ts';
import { messageOf } from '../../runtime/errors.ts';
import { downloadCatalogue, OutdatedPage } from '../../runtime/language/catalogue.ts';
import { type Choice, currentChoice, deviceLanguage, languageFor } from '../../runtime/language/choice.ts';
import { reloadKeepingTyped } from '../../runtime/language/typed.ts';
import { Icon } from '../../ui/controls/Icon.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { List, Row } from '../../ui/layout/List.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { choose, followAccount } from './account.ts';
import './language.css';

/** Why the language cannot be used, if it cannot. */
async function fetchLanguage(choice: Choice): Promise<string | undefined> {
  try {
    await downloadCatalogue(languageFor(choice));
  } catch (error) {
    if (error instanceof DOMException && error.name === 'QuotaExceededError') return messageOf(error);
    if (!(error instanceof OutdatedPage))
      return t('That language could not be downloaded. Check your connection and try again.');
  }
  return undefined;
}

function Choices({ onDone }: { onDone(): void }): ReactNode {
  const session = useOptionalSession();
  const [{ fetching, failure }, setState] = useState<{ fetching?: Choice; failure?: string }>({});
  const latest = useRef<Choice>(undefined);
  // Someone who has gone on to something else must not have the app reload under them.
  useEffect(
    () => () => {
      latest.current = undefined;
    },
    [],
  );

  async function change(choice: Choice): Promise<void> {
    latest.current = choice;
    setState({ fetching: choice });
    const isInUse = languageFor(choice) === currentVoice().language;
    const fault = isInUse ? undefined : await fetchLanguage(choice);
    if (latest.current !== choice) return;
    if (fault) return setState({ failure: fault });
    choose(choice, session?.user.get().id);
    if (!isInUse) return reloadKeepingTyped();
    session?.engine(followAccount).send();
    onDone();
  }

  function row(choice: Choice, title: ReactNode, detail?: string): ReactNode {
    const isCurrent = choice === currentChoice();
    const mark =
      choice === fetching ? (
        <IonSpinner name="crescent" aria-label={t('Loading')} />
      ) : (
        <span>{isCurrent && <Icon icon={checkmark} />}</span>
      );
    return (
      <Row
        key={choice}
        title={title}
        detail={detail}
        end={mark}
        aria-current={isCurrent}
        onClick={() => void change(choice)}
      />
    );
  }

  return (
    <div className="stack languages">
      <Failure error={failure} />
      <List>
        {row('device', t('Same as this device'), LANGUAGES[deviceLanguage()].name)}
        {LANGUAGE_CODES.map((code) => row(code, <span lang={code}>{LANGUAGES[code].name}</span>))}
      </List>
    </div>
  );
}

export function LanguageSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  return (
    <Sheet title={t('Language')} isOpen={isOpen} onClose={onClose}>
      <Choices onDone={onClose} />
    </Sheet>
  );
}
