import { alertCircleOutline } from 'ionicons/icons';
import { type ReactNode, useDeferredValue, useId, useMemo } from 'react';
import { useParams } from 'react-router-dom';
import { distanceM, formatDistance } from '../../../contract/geo.ts';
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
        These can’t be read as times. Travellers will see them as typed, with no open or closed badge.
      </Notice>
    );
  }
  return (
    <Card>
      <p role="status">
        <b>Now:</b> {hours.stateOf(text)?.summary ?? 'Not known'}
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
      <Text editor={editor} name="name" hint="As on the sign." />
      <fieldset
        className="editor-group"
        tabIndex={-1}
        aria-invalid={error !== undefined}
        aria-describedby={`${id}-error`}
      >
        <legend>Category</legend>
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
      <Text editor={editor} name="type" list={id} autoCapitalize="none" hint="Such as cafe, museum or pharmacy." />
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
    <Section title="Where">
      <PositionPicker
        regionId={region.id}
        centre={centreOf(region)}
        value={position ?? undefined}
        onChange={(at) => editor.change({ position: at ? { lat: at.lat, lon: at.lon } : null })}
        error={editor.errorOf('lat') && 'Place the pin on the map.'}
      />
      {position && !isWithinReach(region, position) && (
        <Notice tone="caution" icon={alertCircleOutline}>
          The pin is {formatDistance(distanceM(centreOf(region), position))} from {region.name}.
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
      Save
    </Button>
  );
  return (
    <EditorScreen editor={editor} subtitle={region.name} buttons={save}>
      {(values) => (
        <>
          <About editor={editor} values={values} region={region} />
          <Where editor={editor} values={values} region={region} />
          <Section title="When">
            <Text editor={editor} name="hours" hint="Such as Mo-Fr 09:00-18:00; Sa 10:00-14:00, or 24/7." />
            <HoursPreview text={values.hours} regionId={region.id} />
          </Section>
          <Section title="More">
            <Text editor={editor} name="phone" type="tel" hint="With the country code, for foreign phones." />
            <Text editor={editor} name="website" type="url" />
            <Text editor={editor} name="nameEn" hint="Where it differs from the name on the sign." />
            {values.category === 'food' && (
              <>
                <Text editor={editor} name="cuisine" hint="Such as Portuguese, seafood." />
                <Text editor={editor} name="diet" hint="Such as vegan, gluten free." />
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
  return <ForEditors title="Listing">{(region) => <ListingEditor key={id} region={region} id={id} />}</ForEditors>;
}
