import { earthOutline, locateOutline, locationOutline, search } from 'ionicons/icons';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { countryName, type Region, regionsApi } from '../../../contract/regions.ts';
import { useAction } from '../../runtime/action.ts';
import { useServices, useSession, useUser } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { Slot } from '../../runtime/slots.tsx';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { Badge, Failure } from '../../ui/feedback/Notice.tsx';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { List, Row, Section } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { type Found, FoundCities } from './FoundCities.tsx';
import { switchRegion, useRegions } from './queries.ts';
import { createKeptRegion } from './SwitchOffer.tsx';
import './regions.css';

export default function RegionPickerScreen(): ReactNode {
  const session = useSession();
  const { sessions, device, api } = useServices();
  const { regionId } = useUser();
  const navigation = useNavigation();
  const regions = useRegions();
  const [searched, setSearched] = useState<Found>();
  const [here, setHere] = useState<Found>();
  const found = searched ?? here;

  const form = useCheckedForm(regionsApi.searchCities.query, { q: '' }, async (query) =>
    setSearched({
      title: t('Results for “{query}”', { query: query.q }),
      ...(await api(regionsApi.searchCities, { query })),
    }),
  );
  const locate = useAction(async () => {
    setSearched(undefined);
    const { lat, lon } = await device.location.getFix();
    // The nearest kilometre names the city as well, and says less about the person.
    const query = { lat: lat.toFixed(2), lon: lon.toFixed(2) };
    setHere({ title: t('Where you are'), ...(await api(regionsApi.cityAt, { query })) });
  });
  const pick = useAction(async ({ id }: Region) => {
    session.engine(createKeptRegion).set(id);
    await switchRegion(session, id);
    if (regionId) navigation.home();
  });
  const locateUnasked = useEffectEvent((isAllowed: boolean) => isAllowed && locate.run());
  useEffect(() => void device.location.isAllowed().then((isAllowed) => locateUnasked(isAllowed)), [device]);

  return (
    <Screen title={t('Choose a region')} back={regionId ? '/profile' : undefined}>
      <Form form={form}>
        <div className="city-search">
          <TextField form={form} name="q" label={t('City')} type="search" placeholder={t('In any language')} />
          <IconButton look="main" type="submit" icon={search} label={t('Search [verb]')} busy={form.isBusy} />
        </div>
        <Button look="outline" icon={locateOutline} busy={locate.isBusy} onClick={locate.run}>
          {t('Use my position')}
        </Button>
        <Failure error={pick.error ?? locate.error} />
        <Slot name="regionPicker" />
      </Form>
      <Loaded from={regions}>
        {(served) => (
          <>
            {found && <FoundCities key={found.title} found={found} regions={served} onPick={pick.run} />}
            <Section title={t('Regions we cover')}>
              {served.length === 0 && (
                <Empty icon={earthOutline} title={t('No regions yet')}>
                  {t('The organisation that runs this service has not added a city.')}
                </Empty>
              )}
              <List>
                {served.map((region) => (
                  <Row
                    key={region.id}
                    icon={locationOutline}
                    title={region.name}
                    detail={countryName(region.countryCode)}
                    end={region.id === regionId && <Badge tone="good">{t('Current [the region in use]')}</Badge>}
                    onClick={() => pick.run(region)}
                  />
                ))}
              </List>
            </Section>
          </>
        )}
      </Loaded>
      {!regionId && (
        <Button look="quiet" onClick={() => void sessions.signOut()}>
          {t('Sign out')}
        </Button>
      )}
    </Screen>
  );
}
