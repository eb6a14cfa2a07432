import { lockClosedOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import type { Region } from '../../../contract/regions.ts';
import { useUser } from '../../runtime/context.ts';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useRegions } from '../regions/index.ts';
import './editing.css';

/** Gives a screen the editor's duty region, or says why there is none. */
export function ForEditors({ title, children }: { title: string; children: (region: Region) => ReactNode }): ReactNode {
  const { role, dutyRegionId } = useUser();
  const regions = useRegions();
  const region = regions.data?.find(({ id }) => id === dutyRegionId);
  if (role === 'editor' && region) return children(region);
  return (
    <Screen title={title} back="/">
      <Loaded from={regions}>
        {() => (
          <Empty icon={lockClosedOutline} title={t('For content editors')}>
            {t('An administrator can make you an editor and set your duty region.')}
          </Empty>
        )}
      </Loaded>
    </Screen>
  );
}
