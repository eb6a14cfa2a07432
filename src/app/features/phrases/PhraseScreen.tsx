import { chatbubblesOutline, volumeHighOutline } from 'ionicons/icons';
import { type ReactNode, useEffect } from 'react';
import { useParams } from 'react-router-dom';
import { LANGUAGES } from '../../../contract/language/languages.ts';
import { t } from '../../../contract/language/words.ts';
import { phraseIds } from '../../../contract/phrases/phrasebook.ts';
import { useAction } from '../../runtime/action.ts';
import { useServices } from '../../runtime/context.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Empty } from '../../ui/feedback/States.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ENGLISH, type OpenBook, useBook, useOwnBook } from './books.ts';
import { EnglishInstead } from './LanguageChoice.tsx';
import { useLocalLanguage } from './local-language.ts';
import './phrases.css';

function Speak({ id, from: { book, language } }: { id: string; from: OpenBook }): ReactNode {
  const { device } = useServices();
  const isShown = useIsShown();
  const speak = useAction(async () => (await device.speech()).speak(book[id] ?? '', LANGUAGES[language].locale));
  useEffect(() => {
    if (!isShown) return;
    // Loaded ahead, since Safari speaks only straight after a tap.
    const loading = device.speech().catch(() => undefined);
    return () => void loading.then((speech) => speech?.stop());
  }, [device, isShown]);
  return (
    <>
      <Failure error={speak.error} />
      <Button icon={volumeHighOutline} onClick={speak.run}>
        {t('Say it aloud')}
      </Button>
    </>
  );
}

/** Large enough to read across a counter. */
export default function PhraseScreen(): ReactNode {
  const { id = '' } = useParams();
  const own = useOwnBook();
  const local = useBook(useLocalLanguage().language);
  if (!phraseIds(ENGLISH).includes(id))
    return (
      <Screen title={t('Phrases')} back="/phrases">
        <Empty icon={chatbubblesOutline} title={t('There is no such phrase')} />
      </Screen>
    );
  return (
    <Screen title={t('Show this [to someone nearby]')} back="/phrases" footer={<Speak id={id} from={local} />} fill>
      {/* biome-ignore lint/a11y/noNoninteractiveTabindex: a keyboard must be able to scroll it */}
      <div className="phrase-card" tabIndex={0}>
        <EnglishInstead />
        <h2 {...local.marks}>{local.book[id]}</h2>
        {own.language !== local.language && <p {...own.marks}>{own.book[id]}</p>}
      </div>
    </Screen>
  );
}
