import { useQuery } from '@tanstack/react-query';
import { checkmarkCircleOutline, documentOutline, downloadOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import {
  editingApi,
  FILE_ENCODINGS,
  type ImportOptions,
  type ImportReport,
  MAX_LISTING_FILE_BYTES,
  type RowsSaved,
  rowsSaved,
} from '../../../contract/editing.ts';
import { LISTING_CATEGORY_LABELS, ListingCategory } from '../../../contract/explore.ts';
import { formatList } from '../../../contract/language/formats.ts';
import { msg, t } from '../../../contract/language/words.ts';
import { invalid, Problem } from '../../../contract/problem.ts';
import type { Region } from '../../../contract/regions.ts';
import { useAction } from '../../runtime/action.ts';
import { useEvent, useServices, useSession } from '../../runtime/context.ts';
import { PART, withPart } from '../../runtime/language/with-part.tsx';
import { Button } from '../../ui/controls/Button.tsx';
import { FileButton } from '../../ui/controls/FileButton.tsx';
import { Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { Progress } from '../../ui/feedback/Progress.tsx';
import { Switch } from '../../ui/forms/Form.tsx';
import { Select } from '../../ui/forms/Select.tsx';
import { Card, Section } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useTellIfGone } from '../../ui/tell-if-gone.ts';
import { refreshCatalogue } from '../explore/index.ts';
import { ForEditors } from './ForEditors.tsx';
import { ImportResult } from './ImportResult.tsx';

const TITLE = msg('Import and export');
const NEEDED_COLUMNS = ['name', 'lat', 'lon'];
const OPTIONAL_COLUMNS = ['id', 'category', 'type', 'hours', 'phone', 'website', 'address', 'description'];

interface Chosen extends Partial<Omit<ImportOptions, 'dryRun'>> {
  file: File;
  /** Tells two picks of one file apart, since it may have been corrected between them. */
  pickedAt: number;
}

function Introduction({ region }: { region: Region }): ReactNode {
  const { api } = useSession();
  const { device } = useServices();
  const download = useAction(async () => {
    const csv = await api(editingApi.exportListings, { params: { id: region.id } });
    await device.saveFile(`${region.id}-listings.csv`, csv);
  });
  return (
    <>
      <Section title={t('Import [heading]')}>
        <Card>
          <p>
            {t(
              'Add many places at once from a CSV, Excel, KML, GPX or GeoJSON file. You see a preview before anything is saved.',
            )}
          </p>
          <p className="soft">
            {withPart(
              t(
                'A spreadsheet needs the columns {needed}, or a map’s link in place of those two. It may also have {optional}. [those two: lat and lon]',
                { needed: PART, optional: formatList(OPTIONAL_COLUMNS) },
              ),
              <b>{formatList(NEEDED_COLUMNS)}</b>,
            )}
          </p>
        </Card>
      </Section>
      <Section title={t('Export [heading]')}>
        <Card>
          <p>
            {t('All of {city}’s listings, for a spreadsheet. Change them there, then import the file again.', {
              city: region.name,
            })}
          </p>
          <Failure error={download.error} />
          <Button look="outline" icon={downloadOutline} busy={download.isBusy} onClick={download.run}>
            {t('Export as CSV')}
          </Button>
        </Card>
      </Section>
    </>
  );
}

function Saving(): ReactNode {
  const [rows, setRows] = useState<RowsSaved>();
  useEvent(rowsSaved, setRows);
  if (!rows) return <Progress label={t('Starting the import…')} max={1} />;
  const label = t('Saved {saved, number} of {total, number} [rows]', rows);
  return <Progress label={label} value={rows.saved} max={rows.total} />;
}

function Transfer({ region }: { region: Region }): ReactNode {
  const session = useSession();
  const [chosen, setChosen] = useState<Chosen>();
  const [tried, setTried] = useState<Chosen>();
  const [done, setDone] = useState<ImportReport>();
  const tellIfGone = useTellIfGone();

  async function send(
    { file, category, encoding, overwrite }: Chosen,
    dryRun: boolean,
    signal?: AbortSignal,
  ): Promise<ImportReport> {
    if (file.size > MAX_LISTING_FILE_BYTES) {
      throw invalid(
        'file',
        msg('The file is larger than the limit of {megabytes} MB.', { megabytes: MAX_LISTING_FILE_BYTES / 1e6 }),
      );
    }
    const query = { dryRun, category, encoding, overwrite };
    return session.api(editingApi.importListings, { params: { id: region.id }, query, file, signal });
  }

  const preview = useQuery({
    queryKey: ['import-preview', chosen?.pickedAt, chosen?.category, chosen?.encoding, chosen?.overwrite],
    queryFn: ({ signal }) => (chosen ? send(chosen, true, signal) : null),
    staleTime: Number.POSITIVE_INFINITY,
    retry: false,
  });
  const save = useAction(async (what: Chosen) => {
    setTried(what);
    const report = await send(what, false).catch((error: unknown) => {
      tellIfGone(t('The import broke off. Import the file again to add the rest.'));
      throw error;
    });
    setDone(report);
    tellIfGone(
      t('Imported {count, plural, one {# listing} other {# listings}}.', { count: report.added + report.updated }),
    );
    setChosen(undefined);
    void refreshCatalogue(session, region.id);
  });

  function choose(file: File): void {
    setDone(undefined);
    setChosen({ file, pickedAt: Date.now() });
  }

  const count = (preview.data?.added ?? 0) + (preview.data?.updated ?? 0);
  const saveError = chosen && chosen.pickedAt === tried?.pickedAt ? save.error : undefined;
  // Rows are saved in batches, so an import that broke off may have saved some.
  const untouched = preview.data && count === 0 ? t('It adds and changes nothing.') : t('Nothing is saved yet.');
  const broken = t('Some rows may be saved already. Importing again adds only the rest.');
  const status = save.isBusy ? t('Importing…') : saveError ? broken : untouched;
  const isMisread = preview.error instanceof Problem && preview.error.code === 'bad_encoding';
  const footer = (
    <>
      <Failure error={saveError} />
      {save.isBusy && <Saving />}
      {chosen && count > 0 ? (
        <Button disabled={save.isBusy} onClick={() => save.run(chosen)}>
          {t('Import {count, plural, one {# listing} other {# listings}}', { count })}
        </Button>
      ) : (
        <FileButton icon={documentOutline} onPick={choose}>
          {chosen || done ? t('Choose another file') : t('Choose a file')}
        </FileButton>
      )}
    </>
  );
  return (
    <Screen title={TITLE()} subtitle={region.name} back="/staff" footer={footer}>
      {!chosen && !done && <Introduction region={region} />}
      {chosen && (
        <fieldset className="editor-form" disabled={save.isBusy}>
          <Notice
            icon={documentOutline}
            action={
              <Button small look="quiet" onClick={() => setChosen(undefined)}>
                {t('Cancel')}
              </Button>
            }
          >
            <b dir="auto">{chosen.file.name}</b>
            <br />
            {status}
          </Notice>
          <Failure error={preview.error} />
          {(isMisread || chosen.encoding) && (
            <Select
              label={t('Text encoding')}
              options={FILE_ENCODINGS}
              value={chosen.encoding ?? 'utf-8'}
              onChange={(encoding) => setChosen({ ...chosen, encoding })}
            />
          )}
          {(Boolean(preview.data?.heldBack) || chosen.overwrite !== undefined) && (
            <Switch
              label={t('Overwrite editors’ changes')}
              detail={t('The file wins over later edits, and deleted listings come back.')}
              checked={chosen.overwrite ?? false}
              onChange={(overwrite) => setChosen({ ...chosen, overwrite })}
            />
          )}
          {preview.isPending && <Progress label={t('Reading the file and checking its rows…')} max={1} />}
          {preview.data && <ImportResult report={preview.data} />}
          {!preview.error && (
            <Select
              label={t('Category for rows without one')}
              options={{ '': t('Guess from the name'), ...LISTING_CATEGORY_LABELS }}
              value={chosen.category ?? ''}
              onChange={(value) => setChosen({ ...chosen, category: ListingCategory.safeParse(value).data })}
            />
          )}
        </fieldset>
      )}
      {done && (
        <>
          <Notice
            tone="good"
            icon={checkmarkCircleOutline}
            action={
              <Button small look="quiet" onClick={() => setDone(undefined)}>
                {t('Done')}
              </Button>
            }
          >
            {t('Imported. Travellers can see these places now.')}
          </Notice>
          <ImportResult report={done} />
        </>
      )}
    </Screen>
  );
}

export default function ImportScreen(): ReactNode {
  return <ForEditors title={TITLE()}>{(region) => <Transfer region={region} />}</ForEditors>;
}
