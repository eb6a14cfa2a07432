import { bookOutline, storefrontOutline, swapVerticalOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { Row } from '../../ui/layout/List.tsx';

export default function EditorTools(): ReactNode {
  const { role, dutyRegionId } = useUser();
  if (role !== 'editor' || !dutyRegionId) return null;
  return (
    <>
      <Row
        icon={storefrontOutline}
        title={t('Listings')}
        detail={t('Add places and keep them right')}
        to="/staff/listings"
      />
      <Row icon={bookOutline} title={t('Guides')} detail={t('Write, preview and publish')} to="/staff/guides" />
      <Row
        icon={swapVerticalOutline}
        title={t('Import and export')}
        detail={t('Spreadsheets and map files')}
        to="/staff/import"
      />
    </>
  );
}
