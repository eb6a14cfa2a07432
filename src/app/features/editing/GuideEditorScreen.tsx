import { union } from 'es-toolkit';
import { copyOutline, createOutline, eyeOutline } from 'ionicons/icons';
import { type ReactNode, Suspense, useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useParams } from 'react-router-dom';
import { listingTitle } from '../../../contract/explore/types.ts';
import { type Business, type GuideStatus, listingPath } from '../../../contract/explore.ts';
import { LANGUAGE_CODES, type Language } from '../../../contract/language/languages.ts';
import { t } from '../../../contract/language/words.ts';
import type { Region } from '../../../contract/regions.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Chip, Chips } from '../../ui/controls/Chips.tsx';
import { Loading } from '../../ui/feedback/States.tsx';
import { GuideBody, GuidePicture } from '../explore/index.ts';
import { AudioSection, EditorScreen, Text } from './EditorScreen.tsx';
import { type Editor, NEW, useEditor } from './editor.ts';
import { ForEditors } from './ForEditors.tsx';
import { fieldOf, GuideLanguage } from './GuideLanguage.tsx';
import { GuideImages, GuidePlaces, PlacePicker } from './GuideParts.tsx';
import { GUIDE, type GuideValues } from './kinds.ts';
import { GUIDE_PARTS, translationIn } from './language-fields.ts';
import { applyMarkup, formats, imageOf, linkTo, type Markup } from './markdown.ts';

interface PartProps {
  values: GuideValues;
  regionId: string;
  language: Language;
}

interface FormProps extends PartProps {
  editor: Editor<GuideValues>;
  onLanguage(language: Language): void;
}

function GuideForm({ editor, values, regionId, language, onLanguage }: FormProps): ReactNode {
  const body = fieldOf(values, language, 'body');
  const original = language === values.language ? undefined : values;
  const area = useRef<HTMLTextAreaElement>(null);
  const [picking, setPicking] = useState<'link' | 'related'>();

  function format(markup: Markup): void {
    const { selectionStart = 0, selectionEnd = 0 } = area.current ?? {};
    const { text, from, to } = applyMarkup(values[body], selectionStart, selectionEnd, markup);
    flushSync(() => editor.change({ [body]: text }));
    area.current?.focus();
    area.current?.setSelectionRange(from, to);
  }

  function pick(listing: Business): void {
    flushSync(() => setPicking(undefined));
    editor.change({ businessIds: union(values.businessIds, [listing.id]) });
    if (picking === 'link') format(linkTo(listingPath(listing.id), listingTitle(listing)));
  }

  return (
    <>
      <div className="form">
        <GuideLanguage editor={editor} values={values} language={language} onChange={onLanguage} />
        <Text editor={editor} name={fieldOf(values, language, 'title')} placeholder={original?.title} />
        <Text
          editor={editor}
          name={fieldOf(values, language, 'summary')}
          placeholder={original?.summary}
          rows={2}
          hint={t('One or two sentences, shown in Explore.')}
        />
        {original?.body && !values[body] && (
          <div className="cluster">
            <Button small look="quiet" icon={copyOutline} onClick={() => editor.change({ [body]: original.body })}>
              {t('Start from the original’s text')}
            </Button>
          </div>
        )}
        <div>
          <Text editor={editor} name={body} rows={12} areaRef={area} />
          <fieldset className="editor-formats" aria-label={t('Format the text')}>
            {Object.entries(formats()).map(([name, markup]) => (
              <Button key={name} small look="quiet" onClick={() => format(markup)}>
                {markup.label}
              </Button>
            ))}
            <Button small look="quiet" onClick={() => setPicking('link')}>
              {t('Place link [a link to a place]')}
            </Button>
          </fieldset>
        </div>
      </div>
      <GuideImages editor={editor} urls={values.imageUrls} onInsert={(url) => format(imageOf(url))} />
      <GuidePlaces
        regionId={regionId}
        ids={values.businessIds}
        editing={{ editor, onAdd: () => setPicking('related') }}
      />
      <AudioSection editor={editor} />
      {picking && <PlacePicker regionId={regionId} onPick={pick} onClose={() => setPicking(undefined)} />}
    </>
  );
}

function GuidePreview({ values, regionId, language }: PartProps): ReactNode {
  const { title, summary, body } = language === values.language ? values : translationIn(values, language);
  return (
    <>
      <div className="stack guide-heading">
        {values.imageUrls[0] && <GuidePicture url={values.imageUrls[0]} />}
        <h2 dir="auto">{title || t('Untitled guide')}</h2>
        {summary !== '' && <p dir="auto">{summary}</p>}
      </div>
      <Suspense fallback={<Loading />}>
        <GuideBody guide={{ ...values, body, language }} />
      </Suspense>
      <GuidePlaces regionId={regionId} ids={values.businessIds} />
    </>
  );
}

/** The language on screen. It turns to one whose field a save has refused, which would otherwise be out of sight. */
function useLanguage({ data, errorOf }: Editor<GuideValues>): [Language | undefined, (language: Language) => void] {
  const [chosen, choose] = useState<Language>();
  const refused = data && LANGUAGE_CODES.find((each) => GUIDE_PARTS.some((part) => errorOf(fieldOf(data, each, part))));
  useEffect(() => refused && choose(refused), [refused]);
  return [chosen, choose];
}

function GuideEditor({ region, id }: { region: Region; id: string }): ReactNode {
  const editor = useEditor(GUIDE, region.id, id);
  const [isPreview, setIsPreview] = useState(false);
  const [language, setLanguage] = useLanguage(editor);
  const isPublished = editor.data?.status === 'published';

  /** With no status, the guide keeps the one that it has, even if another editor has just changed it. */
  function save(status?: GuideStatus): void {
    setIsPreview(false);
    editor.save(status && { status });
  }

  const buttons = (
    <>
      <Button look="outline" disabled={editor.isSaving} onClick={() => save(isPublished ? 'draft' : undefined)}>
        {isPublished ? t('Unpublish') : t('Save draft')}
      </Button>
      <Button busy={editor.isSaving} onClick={() => save(isPublished ? undefined : 'published')}>
        {isPublished ? t('Save') : t('Publish')}
      </Button>
    </>
  );
  const toolbar = (
    <Chips label={t('View [noun]')}>
      <Chip icon={createOutline} isOn={!isPreview} onChange={() => setIsPreview(false)}>
        {t('Write')}
      </Chip>
      <Chip icon={eyeOutline} isOn={isPreview} onChange={() => setIsPreview(true)}>
        {t('Preview')}
      </Chip>
    </Chips>
  );
  return (
    <EditorScreen
      editor={editor}
      subtitle={isPublished ? t('Published') : t('Draft')}
      toolbar={toolbar}
      view={isPreview ? 'preview' : 'write'}
      buttons={buttons}
    >
      {(values) =>
        isPreview ? (
          <GuidePreview language={language ?? values.language} values={values} regionId={region.id} />
        ) : (
          <GuideForm
            language={language ?? values.language}
            onLanguage={setLanguage}
            editor={editor}
            values={values}
            regionId={region.id}
          />
        )
      }
    </EditorScreen>
  );
}

export default function GuideEditorScreen(): ReactNode {
  const { id = NEW } = useParams();
  return (
    <ForEditors title={t('Guide [an article]')}>
      {(region) => <GuideEditor key={id} region={region} id={id} />}
    </ForEditors>
  );
}
