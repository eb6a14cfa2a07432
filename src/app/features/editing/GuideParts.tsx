import { mapValues, pick as pickFields } from 'es-toolkit';
import { add, close, enterOutline, imageOutline, starOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { listingTitle } from '../../../contract/explore/types.ts';
import { type Business, MAX_GUIDE_IMAGES } from '../../../contract/explore.ts';
import { t } from '../../../contract/language/words.ts';
import { useAction } from '../../runtime/action.ts';
import { useServices } from '../../runtime/context.ts';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { SearchBox } from '../../ui/controls/SearchBox.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { UploadState } from '../../ui/forms/UploadState.tsx';
import { List, Section } from '../../ui/layout/List.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { GuidePicture, ListingRow, useCatalogue } from '../explore/index.ts';
import type { Editor } from './editor.ts';
import type { GuideValues } from './kinds.ts';
import { ListingFinder } from './ListingFinder.tsx';
import { TRANSLATED_BODIES } from './language-fields.ts';
import { withoutImage } from './markdown.ts';

interface GuideImagesProps {
  editor: Editor<GuideValues>;
  urls: string[];
  onInsert(url: string): void;
}

export function GuideImages({ editor, urls, onInsert }: GuideImagesProps): ReactNode {
  const { device } = useServices();
  const { picture } = editor;
  const pick = useAction(async () => {
    const file = await device.pickPhoto('gallery');
    if (file) picture.add(file);
  });
  // Another would push out one that is nowhere else yet.
  const isWaiting = picture.current !== undefined && picture.current.state !== 'refused';
  const others = (url: string): string[] => urls.filter((each) => each !== url);
  const remove = (url: string): void =>
    editor.change((values) => ({
      imageUrls: others(url),
      ...mapValues(pickFields(values, ['body', ...TRANSLATED_BODIES]), (text) => withoutImage(text, url)),
    }));
  const addButton = (
    <Button
      small
      look="quiet"
      icon={imageOutline}
      busy={pick.isBusy}
      disabled={isWaiting || urls.length >= MAX_GUIDE_IMAGES}
      onClick={pick.run}
    >
      {t('Add an image')}
    </Button>
  );
  return (
    <Section title={t('Images')} action={addButton}>
      <UploadState upload={picture} />
      <Failure error={pick.error ?? editor.errorOf('imageUrls')} />
      <p className="soft">{t('The first is the cover. Those that you don’t place in the text follow it.')}</p>
      <div className="editor-images">
        {urls.map((url, index) => (
          <figure key={url}>
            <GuidePicture url={url} alt={t('Image {number}', { number: index + 1 })} />
            <figcaption>
              {index === 0 ? (
                <b>{t('Cover [the first image]')}</b>
              ) : (
                <IconButton
                  icon={starOutline}
                  label={t('Make image {number} the cover', { number: index + 1 })}
                  onClick={() => editor.change({ imageUrls: [url, ...others(url)] })}
                />
              )}
              <IconButton
                icon={enterOutline}
                label={t('Place image {number} in the text', { number: index + 1 })}
                onClick={() => onInsert(url)}
              />
              <IconButton
                icon={trashOutline}
                label={t('Remove image {number}', { number: index + 1 })}
                onClick={() => remove(url)}
              />
            </figcaption>
          </figure>
        ))}
      </div>
    </Section>
  );
}

interface PlacePickerProps {
  regionId: string;
  onPick(listing: Business): void;
  onClose(): void;
}

export function PlacePicker({ regionId, onPick, onClose }: PlacePickerProps): ReactNode {
  const [q, setQ] = useState('');
  return (
    <Sheet title={t('Choose a place')} isOpen onClose={onClose}>
      <SearchBox label={t('Find a listing')} value={q} onChange={setQ} />
      <div className="editor-picker stack">
        <ListingFinder regionId={regionId} q={q}>
          {(listing) => <ListingRow key={listing.id} listing={listing} onClick={() => onPick(listing)} />}
        </ListingFinder>
      </div>
    </Sheet>
  );
}

interface GuidePlacesProps {
  regionId: string;
  ids: string[];
  /** Without it, the places are shown as a traveller sees them. */
  editing?: { editor: Editor<GuideValues>; onAdd(): void };
}

export function GuidePlaces({ regionId, ids, editing }: GuidePlacesProps): ReactNode {
  const catalogue = useCatalogue(regionId).data;
  const listings = ids.flatMap((id) => catalogue?.listing(id) ?? []);
  if (!editing && listings.length === 0) return null;
  const addButton = editing && (
    <Button small look="quiet" icon={add} onClick={editing.onAdd}>
      {t('Add a place')}
    </Button>
  );
  const removeButton = (listing: Business): ReactNode =>
    editing && (
      <IconButton
        icon={close}
        label={t('Remove {name}', { name: listingTitle(listing) })}
        onClick={() => editing.editor.change({ businessIds: ids.filter((each) => each !== listing.id) })}
      />
    );
  return (
    <Section title={t('Places')} action={addButton}>
      <Failure error={editing?.editor.errorOf('businessIds')} />
      {listings.length === 0 ? (
        <p className="soft">{t('Places that you add are listed under the guide.')}</p>
      ) : (
        <List>
          {listings.map((listing) => (
            <ListingRow key={listing.id} listing={listing} action={removeButton(listing)} />
          ))}
        </List>
      )}
    </Section>
  );
}
