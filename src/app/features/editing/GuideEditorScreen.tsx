import { union } from 'es-toolkit';
import { createOutline, eyeOutline } from 'ionicons/icons';
import { type ReactNode, Suspense, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useParams } from 'react-router-dom';
import { listingTitle } from '../../../contract/explore/types.ts';
import { type Business, type GuideStatus, listingPath } from '../../../contract/explore.ts';
import { t } from '../../../contract/language/words.ts';
import type { Region } from '../../../contract/regions.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Chip, Chips } from '../../ui/controls/Chips.tsx';
import { Loading } from '../../ui/feedback/States.tsx';
import { GuideBody, GuidePicture } from '../explore/index.ts';
import { AudioSection, EditorScreen, Text } from './EditorScreen.tsx';
import { type Editor, NEW, useEditor } from './editor.ts';
import { ForEditors } from './ForEditors.tsx';
import { GuideImages, GuidePlaces, PlacePicker } from './GuideParts.tsx';
import { GUIDE, type GuideValues } from './kinds.ts';
import { applyMarkup, formats, imageOf, linkTo, type Markup } from './markdown.ts';

interface PartProps {
  values: GuideValues;
  regionId: string;
}

function GuideForm({ editor, values, regionId }: PartProps & { editor: Editor<GuideValues> }): ReactNode {
  const area = useRef<HTMLTextAreaElement>(null);
  const [picking, setPicking] = useState<'link' | 'related'>();

  function format(markup: Markup): void {
    const { selectionStart = 0, selectionEnd = 0 } = area.current ?? {};
    const { text, from, to } = applyMarkup(values.body, selectionStart, selectionEnd, markup);
    flushSync(() => editor.change({ body: text }));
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
        <Text editor={editor} name="title" />
        <Text editor={editor} name="summary" rows={2} hint={t('One or two sentences, shown in Explore.')} />
        <div>
          <Text editor={editor} name="body" rows={12} areaRef={area} />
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

function GuidePreview({ values, regionId }: PartProps): ReactNode {
  return (
    <>
      <div className="stack guide-heading">
        {values.imageUrls[0] && <GuidePicture url={values.imageUrls[0]} />}
        <h2 dir="auto">{values.title || t('Untitled guide')}</h2>
        {values.summary !== '' && <p dir="auto">{values.summary}</p>}
      </div>
      <Suspense fallback={<Loading />}>
        <GuideBody guide={values} />
      </Suspense>
      <GuidePlaces regionId={regionId} ids={values.businessIds} />
    </>
  );
}

function GuideEditor({ region, id }: { region: Region; id: string }): ReactNode {
  const editor = useEditor(GUIDE, region.id, id);
  const [isPreview, setIsPreview] = useState(false);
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
          <GuidePreview values={values} regionId={region.id} />
        ) : (
          <GuideForm editor={editor} values={values} regionId={region.id} />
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
