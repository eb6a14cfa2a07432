import { locateOutline } from 'ionicons/icons';
import { lazy, type ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { useOptionalSession, useUser } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Card, Section } from '../../../ui/layout/List.tsx';
import { Coordinates, describeSource } from '../Coordinates.tsx';
import { useLocating } from './locating.ts';

const FormOrRequest = lazy(() => import('./FormOrRequest.tsx'));

/** For those who cannot make a request. The first thing that a dispatcher asks is where they are. */
function OwnPosition(): ReactNode {
  const { fix, rough, trouble, isSearching, search } = useLocating();
  return (
    <Section title={t('Where you are')}>
      <Card>
        {rough ? (
          <Coordinates of={rough} note={trouble ?? describeSource(rough.accuracyM)} />
        ) : (
          <p role="status">{trouble ?? t('Get your coordinates, to read out on the call.')}</p>
        )}
        {!fix && (
          <Button look="outline" small icon={locateOutline} busy={isSearching} onClick={search}>
            {t('Find my coordinates')}
          </Button>
        )}
      </Card>
    </Section>
  );
}

function SignedIn(): ReactNode {
  const { role, regionId } = useUser();
  return role === 'traveller' && regionId !== null ? <FormOrRequest /> : <OwnPosition />;
}

export default function AskForHelp(): ReactNode {
  if (useOptionalSession()) return <SignedIn />;
  return (
    <>
      <OwnPosition />
      <p className="soft">{t('Signed-in travellers can also ask our operators for roadside assistance here.')}</p>
    </>
  );
}
