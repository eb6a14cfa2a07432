import { checkmarkCircleOutline, cloudDownloadOutline, documentOutline, linkOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { formatNumber } from '../../../contract/language/formats.ts';
import { msg, t } from '../../../contract/language/words.ts';
import { FromAddress, isUnderWay, type OsmImport, OsmOrder, osmImportApi } from '../../../contract/map/osm-import.ts';
import { formatDataDate, IMPORT_STAGES, mapApi, OSM_CREDIT } from '../../../contract/map.ts';
import { invalid, Problem } from '../../../contract/problem.ts';
import { formatBytes } from '../../../contract/values/bytes.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { refetch, useApi } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { FileButton } from '../../ui/controls/FileButton.tsx';
import { Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { Progress } from '../../ui/feedback/Progress.tsx';
import { Loaded } from '../../ui/feedback/States.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { Card, Section } from '../../ui/layout/List.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { uploadParts } from './osm-upload.ts';

const POLL_MS = 1000;
const STAGES = { uploading: msg('Uploading'), ...IMPORT_STAGES };

function describeMap({ sizeBytes, dataDate }: { sizeBytes: number; dataDate: string | null }): string {
  const facts = { size: formatBytes(sizeBytes), credit: OSM_CREDIT };
  return dataDate
    ? t('The street map is {size}. Data {credit}, as of {date}.', { ...facts, date: formatDataDate(dataDate) })
    : t('The street map is {size}. Data {credit}.', facts);
}

function Running({ osmImport: { id, status, progress } }: { osmImport: OsmImport }): ReactNode {
  const session = useSession();
  const cancel = useAction(() =>
    session.api(osmImportApi.cancel, { params: { id } }).then(() => refetch(session, osmImportApi.latest)),
  );
  const { stage, share, bytes } = progress;
  const amount = share === null ? (bytes ? formatBytes(bytes) : '') : formatNumber(share, { style: 'percent' });
  return (
    <>
      <Progress label={`${STAGES[stage]()}… ${amount}`} value={share ?? undefined} max={1} />
      <p className="soft">
        {status === 'uploading'
          ? t('Keep the app open until the upload ends.')
          : t('You can leave. It carries on without you.')}
      </p>
      <Failure error={cancel.error} />
      <Button look="outline" busy={cancel.isBusy} onClick={cancel.run}>
        {t('Cancel the import')}
      </Button>
    </>
  );
}

function AddressForm({ start }: { start(order: OsmOrder): Promise<unknown> }): ReactNode {
  const form = useCheckedForm(FromAddress, { from: 'address', url: '' }, start);
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="url"
        label={t('Address [on the web]')}
        type="url"
        hint={t('Of a .osm.pbf or .osm file, up to 2 GB.')}
      />
      <Button type="submit" busy={form.isBusy}>
        {t('Import [verb]')}
      </Button>
    </Form>
  );
}

function Importer({ regionId, latest }: { regionId: string; latest: OsmImport | null }): ReactNode {
  const session = useSession();
  const [isTyping, setIsTyping] = useState(false);
  async function start(body: OsmOrder): Promise<OsmImport> {
    const started = await session.api(osmImportApi.start, { params: { id: regionId }, body });
    await refetch(session, osmImportApi.latest);
    setIsTyping(false);
    return started;
  }
  const begin = useAction(async (file?: File) => {
    if (!file) return start({ from: 'overpass' });
    const order = OsmOrder.safeParse({ from: 'file', sizeBytes: file.size });
    if (!order.success) throw invalid('file', order.error.issues[0]?.message ?? '');
    await uploadParts(session.api, (await start(order.data)).id, file).catch((error: unknown) => {
      if (!(error instanceof Problem && error.code === 'import_ended')) throw error;
    });
  });

  if (latest && isUnderWay(latest)) {
    return (
      <>
        <Failure error={begin.error} />
        <Running osmImport={latest} />
      </>
    );
  }
  return (
    <>
      {latest?.status === 'done' && !begin.error && (
        <Notice tone="good" icon={checkmarkCircleOutline}>
          {latest.outcome}
        </Notice>
      )}
      <Failure error={begin.error ?? (latest?.status === 'failed' && latest.outcome)} />
      <Button icon={cloudDownloadOutline} disabled={begin.isBusy} onClick={() => begin.run()}>
        {t('Download from OpenStreetMap')}
      </Button>
      <FileButton look="outline" icon={documentOutline} disabled={begin.isBusy} onPick={begin.run}>
        {t('Upload a file')}
      </FileButton>
      <Button look="outline" icon={linkOutline} disabled={begin.isBusy} onClick={() => setIsTyping(true)}>
        {t('Import from an address [on the web]')}
      </Button>
      <p className="soft">
        {t('An import brings listings, the street map and walking routes. Your editors’ changes are kept.')}
      </p>
      <Sheet title={t('Import from an address [on the web]')} isOpen={isTyping} onClose={() => setIsTyping(false)}>
        <AddressForm start={start} />
      </Sheet>
    </>
  );
}

export function MapData({ regionId }: { regionId: string }): ReactNode {
  const params = { id: regionId };
  const imports = useApi(osmImportApi.latest, { params });
  const streets = useApi(mapApi.streetMap, { params });
  const isBusy = imports.data?.latest ? isUnderWay(imports.data.latest) : false;
  const poll = useEffectEvent(imports.retry);
  const showNewMap = useEffectEvent(streets.retry);
  useEffect(() => {
    if (!isBusy) return;
    const timer = setInterval(() => poll(), POLL_MS);
    return () => {
      clearInterval(timer);
      showNewMap();
    };
  }, [isBusy]);

  const map = streets.data?.map;
  return (
    <Section title={t('Map data')}>
      <Loaded from={imports}>
        {({ latest }) => (
          <Card>
            {streets.data && <p>{map ? describeMap(map) : t('This region has no street map yet.')}</p>}
            <Importer regionId={regionId} latest={latest} />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
