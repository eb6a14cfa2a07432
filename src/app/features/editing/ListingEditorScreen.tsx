import { alertCircleOutline } from 'ionicons/icons';
import { type ReactNode, useDeferredValue, useId, useMemo } from 'react';
import { useParams } from 'react-router-dom';
import { distanceM, formatDistance } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { centreOf, isWithinReach, type Region } from '../../../contract/regions.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { Card, Section } from '../../ui/layout/List.tsx';
import { CategoryChips, useCatalogue, useHours, WeekHours } from '../explore/index.ts';
import { PositionPicker } from '../map/index.ts';
import { AudioSection, EditorScreen, Text } from './EditorScreen.tsx';
import { type Editor, NEW, useEditor } from './editor.ts';
import { FacilityFields } from './FacilityFields.tsx';
import { ForEditors } from './ForEditors.tsx';
import { LISTING, type ListingValues } from './kinds.ts';

// untranslated: OpenStreetMap's notation, which is the same in every language
const HOURS_EXAMPLE = 'Mo-Fr 09:00-18:00; Sa 10:00-14:00';

import { NameFields } from './NameFields.tsx';

interface PartProps {
  editor: Editor<ListingValues>;
  values: ListingValues;
  region: Region;
}

function HoursPreview({ text: typed, regionId }: { text: string; regionId: string }): ReactNode {
  const text = useDeferredValue(typed.trim());
  const hours = useHours(regionId);
  if (text === '' || !hours) return null;
  if (!hours.weekOf(text)) {
    return (
      <Notice tone="caution" icon={alertCircleOutline}>
        {t('These can’t be read as times. Travellers will see them as typed, with no open or closed badge.')}
      </Notice>
    );
  }
  return (
    <Card>
      <p role="status">
        <b>{t('Now:')}</b> {hours.stateOf(text)?.summary ?? t('Not known')}
      </p>
      <WeekHours text={text} regionId={regionId} />
    </Card>
  );
}

function About({ editor, values: { category }, region }: PartProps): ReactNode {
  const id = useId();
  const listings = useCatalogue(region.id).data?.listings;
  const types = useMemo(
    () => [...new Set(listings?.filter((each) => each.category === category).map(({ type }) => type))].sort(),
    [listings, category],
  );
  const error = editor.errorOf('category');
  return (
    <div className="form">
      <Text editor={editor} name="name" hint={t('As on the sign.')} />
      <fieldset
        className="editor-group"
        tabIndex={-1}
        aria-invalid={error !== undefined}
        aria-describedby={`${id}-error`}
      >
        <legend>{t('Category')}</legend>
        <div className="editor-chips">
          <CategoryChips
            value={category ?? undefined}
            onChange={(chosen) => chosen && editor.change({ category: chosen })}
          />
        </div>
        <p id={`${id}-error`} className="field-error">
          {error}
        </p>
      </fieldset>
      <Text
        editor={editor}
        name="type"
        list={id}
        autoCapitalize="none"
        hint={t('Such as cafe, museum or pharmacy. [the three examples are typed in English]')}
      />
      <datalist id={id}>
        {types.map((type) => (
          <option key={type} value={type} />
        ))}
      </datalist>
      <Text editor={editor} name="description" rows={4} />
    </div>
  );
}

function Where({ editor, values: { position }, region }: PartProps): ReactNode {
  return (
    <Section title={t('Where')}>
      <PositionPicker
        regionId={region.id}
        centre={centreOf(region)}
        value={position ?? undefined}
        onChange={(at) => editor.change({ position: at ? { lat: at.lat, lon: at.lon } : null })}
        error={editor.errorOf('lat') && t('Place the pin on the map.')}
      />
      {position && !isWithinReach(region, position) && (
        <Notice tone="caution" icon={alertCircleOutline}>
          {t('The pin is {distance} from {city}.', {
            distance: formatDistance(distanceM(centreOf(region), position)),
            city: region.name,
          })}
        </Notice>
      )}
      <Text editor={editor} name="address" />
    </Section>
  );
}

function ListingEditor({ region, id }: { region: Region; id: string }): ReactNode {
  const editor = useEditor(LISTING, region.id, id);
  const save = (
    <Button busy={editor.isSaving} onClick={editor.save}>
      {t('Save')}
    </Button>
  );
  return (
    <EditorScreen editor={editor} subtitle={region.name} buttons={save}>
      {(values) => (
        <>
          <About editor={editor} values={values} region={region} />
          <Where editor={editor} values={values} region={region} />
          <Section title={t('When')}>
            <Text editor={editor} name="hours" hint={t('Such as {example}, or 24/7.', { example: HOURS_EXAMPLE })} />
            <HoursPreview text={values.hours} regionId={region.id} />
          </Section>
          <Section title={t('More [heading of further details]')}>
            <Text editor={editor} name="phone" type="tel" hint={t('With the country code, for foreign phones.')} />
            <Text editor={editor} name="website" type="url" />
            <Text editor={editor} name="nameEn" hint={t('Where it differs from the name on the sign.')} />
            <NameFields editor={editor} values={values} />
            {values.category === 'food' && (
              <>
                <Text
                  editor={editor}
                  name="cuisine"
                  hint={t('Such as Portuguese, seafood. [the examples are typed in English]')}
                />
                <Text
                  editor={editor}
                  name="diet"
                  hint={t('Such as vegan, gluten free. [the examples are typed in English]')}
                />
              </>
            )}
            <FacilityFields editor={editor} values={values} />
          </Section>
          <AudioSection editor={editor} />
        </>
      )}
    </EditorScreen>
  );
}

export default function ListingEditorScreen(): ReactNode {
  const { id = NEW } = useParams();
  return <ForEditors title={t('Listing')}>{(region) => <ListingEditor key={id} region={region} id={id} />}</ForEditors>;
}
