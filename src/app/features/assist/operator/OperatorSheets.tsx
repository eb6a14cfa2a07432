import { type ReactNode, useState } from 'react';
import * as z from 'zod';
import { type AssistRequest, assistApi, Outcome, StatusChange } from '../../../../contract/assist.ts';
import { t } from '../../../../contract/language/words.ts';
import { useAction } from '../../../runtime/action.ts';
import { useEngine, useSession } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { useApi } from '../../../runtime/queries.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import { Form, TextField, useCheckedForm } from '../../../ui/forms/Form.tsx';
import { Choice } from '../form/Choice.tsx';
import { createRequests } from '../queries.ts';
import { OUTCOMES } from '../words.ts';

interface SheetProps {
  request: AssistRequest;
  onDone(): void;
}

const Arrival = StatusChange.pick({ helperName: true }).extend({
  etaMinutes: z
    .string()
    .trim()
    .transform((typed) => (typed === '' ? undefined : Number(typed)))
    .pipe(StatusChange.shape.etaMinutes),
});

export function EnRoute({ request, onDone }: SheetProps): ReactNode {
  const requests = useEngine(createRequests);
  const form = useCheckedForm(Arrival, { helperName: request.helperName, etaMinutes: '' }, (arrival) =>
    requests.setStatus(request.id, { status: 'en_route', ...arrival }).then(onDone),
  );
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="etaMinutes"
        label={t('Minutes until arrival')}
        hint={t('Leave it empty if you don’t know yet.')}
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="helperName"
        label={t('Helper’s name')}
        hint={t('Leave it empty if you are going yourself.')}
        autoComplete="off"
      />
      <Button type="submit" busy={form.isBusy}>
        {t('Tell the traveller')}
      </Button>
    </Form>
  );
}

export function Resolve({ request, onDone }: SheetProps): ReactNode {
  const requests = useEngine(createRequests);
  const [outcome, setOutcome] = useState<Outcome>();
  const resolve = useAction(() => requests.setStatus(request.id, { status: 'resolved', outcome }).then(onDone));
  const options = Outcome.options.map((value) => ({ value, label: OUTCOMES[value]() }));
  return (
    <>
      <Choice<Outcome> label={t('Outcome')} options={options} value={outcome} onChange={setOutcome} />
      <Failure error={resolve.error} />
      <Button disabled={!outcome} busy={resolve.isBusy} onClick={resolve.run}>
        {t('Mark as resolved')}
      </Button>
    </>
  );
}

const QUEUE = 'queue';

export function HandOver({ request, onDone }: SheetProps): ReactNode {
  const { api } = useSession();
  const navigation = useNavigation();
  const colleagues = useApi(assistApi.colleagues, {}, { live: true });
  const [operatorId, setOperatorId] = useState('');
  const handOver = useAction(async () => {
    const params = { id: request.id };
    if (operatorId === QUEUE) await api(assistApi.handBack, { params });
    else await api(assistApi.handOver, { params, body: { operatorId } });
    onDone();
    showToast(operatorId === QUEUE ? t('The request is back in the queue') : t('The request was handed over'));
    navigation.backTo('/staff');
  });
  return (
    <Loaded from={colleagues}>
      {({ items }) => (
        <>
          {items.length === 0 && <p>{t('No other operator is on duty.')}</p>}
          <Choice
            label={t('They get the request and its chat, and you lose both')}
            options={[
              ...items.map(({ id, displayName }) => ({ value: id, label: displayName })),
              { value: QUEUE, label: t('Whoever accepts it next') },
            ]}
            value={operatorId}
            onChange={setOperatorId}
          />
          <Failure error={handOver.error} />
          <Button disabled={!operatorId} busy={handOver.isBusy} onClick={handOver.run}>
            {t('Hand over')}
          </Button>
        </>
      )}
    </Loaded>
  );
}
