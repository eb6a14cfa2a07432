import { type ReactNode, useState } from 'react';
import { adminApi } from '../../../contract/admin.ts';
import type { Reply } from '../../../contract/client.ts';
import { emergencyApi } from '../../../contract/emergency.ts';
import { formatPosition } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { type City, countryName, type Region, regionsApi } from '../../../contract/regions.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { PART, withPart } from '../../runtime/language/with-part.tsx';
import { refetch } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { List, Row } from '../../ui/layout/List.tsx';

export function AddRegion({ onAdded }: { onAdded(region: Region): void }): ReactNode {
  const session = useSession();
  const [found, setFound] = useState<Reply<typeof regionsApi.searchCities>>();
  const [picked, setPicked] = useState<City>();
  const form = useCheckedForm(regionsApi.searchCities.query, { q: '' }, async (query) =>
    setFound(await session.api(regionsApi.searchCities, { query })),
  );
  const add = useAction(async (body: City) => {
    const region = await session.api(adminApi.addRegion, { body });
    await refetch(session, regionsApi.list, emergencyApi.areas, adminApi.duty, adminApi.auditLog);
    onAdded(region);
  });
  if (picked) {
    return (
      <>
        <p>
          {withPart(
            t('Travellers will be able to choose {city} at once. A region cannot be removed.', { city: PART }),
            <strong>{t('{city}, {country}', { city: picked.name, country: countryName(picked.countryCode) })}</strong>,
          )}
        </p>
        <Failure error={add.error} />
        <Button busy={add.isBusy} onClick={() => add.run(picked)}>
          {t('Serve {city} [offer the service there]', { city: picked.name })}
        </Button>
        <Button look="quiet" onClick={() => setPicked(undefined)}>
          {t('Choose another [city]')}
        </Button>
      </>
    );
  }
  return (
    <>
      {/* React passes a submit on through a portal, and the region picker has a form of its own. */}
      <div onSubmit={(event) => event.stopPropagation()}>
        <Form form={form}>
          <TextField form={form} name="q" label={t('City to serve')} type="search" />
          <Button look="outline" type="submit" busy={form.isBusy}>
            {t('Find city')}
          </Button>
        </Form>
      </div>
      {found?.items.length === 0 && <p role="status">{t('No city was found. Check the spelling.')}</p>}
      <List>
        {found?.items.map((city) => (
          <Row
            key={`${city.lat} ${city.lon} ${city.name}`}
            title={city.name}
            detail={
              <>
                {countryName(city.countryCode)} · <bdi dir="ltr">{formatPosition(city)}</bdi>
              </>
            }
            onClick={() => setPicked(city)}
          />
        ))}
      </List>
      {found && <p className="soft">{found.attribution}</p>}
    </>
  );
}
