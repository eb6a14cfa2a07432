import { callOutline, createOutline, navigateOutline, swapHorizontalOutline } from 'ionicons/icons';
import { type ReactNode, useMemo, useState } from 'react';
import { shownName } from '../../../../contract/account.ts';
import { type AssistRequest, assistApi, isLive } from '../../../../contract/assist.ts';
import { t } from '../../../../contract/language/words.ts';
import { useServices } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Notice } from '../../../ui/feedback/Notice.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { Sheet } from '../../../ui/layout/Sheet.tsx';
import { MapView } from '../../map/index.ts';
import { useTimes } from '../../regions/index.ts';
import { ChatButton } from '../ChatButton.tsx';
import { Owed } from '../status/Delays.tsx';
import { ArrivalCode, Details, Estimate } from '../status/Details.tsx';
import { Steps } from '../status/Steps.tsx';
import { TYPES } from '../words.ts';
import { EnRoute, HandOver, Resolve } from './OperatorSheets.tsx';

function Tools({ request }: { request: AssistRequest }): ReactNode {
  const { device } = useServices();
  const { id, lat, lon, type, regionId } = request;
  const pins = useMemo(
    () => [{ id, lat, lon, ...TYPES[type], label: TYPES[type].label(), category: 'pin' }],
    [id, lat, lon, type],
  );
  return (
    <>
      <div className="assist-tools">
        <Button look="outline" small icon={callOutline} href={`tel:${request.phone}`}>
          {t('Call back')}
        </Button>
        <ChatButton of={assistApi.chat} id={id} small>
          {t('Chat')}
        </ChatButton>
        <Button look="outline" small icon={navigateOutline} onClick={() => device.openDirections({ lat, lon })}>
          {t('Directions')}
        </Button>
      </div>
      <Details request={request} />
      <MapView
        label={t('Where the traveller is')}
        regionId={regionId}
        centre={request}
        zoom={15}
        pins={pins}
        selectedPinId={id}
        fallback={null}
      />
    </>
  );
}

export function OperatorView({ request }: { request: AssistRequest }): ReactNode {
  const [sheet, setSheet] = useState<'en route' | 'resolve' | 'hand over'>();
  const close = (): void => setSheet(undefined);
  const times = useTimes(request.regionId);
  const isEnRoute = request.status === 'en_route';
  const footer = isLive(request) && (
    <div className="assist-pair">
      <Button look={isEnRoute ? 'outline' : 'main'} onClick={() => setSheet('en route')}>
        {isEnRoute ? t('New estimate') : t('En route [status of a request for help]')}
      </Button>
      <Button look={isEnRoute ? 'main' : 'outline'} onClick={() => setSheet('resolve')}>
        {t('Resolve [mark a request as done]')}
      </Button>
    </div>
  );
  return (
    <Screen title={TYPES[request.type].label()} subtitle={shownName(request.travellerName)} back="/" footer={footer}>
      <div className="stack">
        {isLive(request) && <Owed request={request} />}
        {isLive(request) && request.correctedAt && (
          <Notice icon={createOutline}>
            {t('The traveller changed the details at {time}.', { time: times.moment(request.correctedAt) })}
          </Notice>
        )}
        {isEnRoute && (
          <Notice tone="good">
            {request.hasArrived ? t('The traveller says that help has arrived.') : <Estimate request={request} />}
          </Notice>
        )}
        {isLive(request) ? <Tools request={request} /> : <Details request={request} />}
        {isLive(request) && (
          <ArrivalCode code={request.arrivalCode}>
            {t('Give it to whoever goes. They say it to the traveller on arrival.')}
          </ArrivalCode>
        )}
        <Steps request={request} />
        {isLive(request) && (
          <Button look="quiet" icon={swapHorizontalOutline} onClick={() => setSheet('hand over')}>
            {t('Hand over to a colleague')}
          </Button>
        )}
      </div>
      <Sheet title={t('Who is coming, and when?')} isOpen={sheet === 'en route'} onClose={close}>
        <EnRoute request={request} onDone={close} />
      </Sheet>
      <Sheet title={t('Resolve this request')} isOpen={sheet === 'resolve'} onClose={close}>
        <Resolve request={request} onDone={close} />
      </Sheet>
      <Sheet title={t('Hand over')} isOpen={sheet === 'hand over'} onClose={close}>
        <HandOver request={request} onDone={close} />
      </Sheet>
    </Screen>
  );
}
