import { bookOutline, storefrontOutline, swapVerticalOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useUser } from '../../runtime/context.ts';
import { Row } from '../../ui/layout/List.tsx';

export default function EditorTools(): ReactNode {
  const { role, dutyRegionId } = useUser();
  if (role !== 'editor' || !dutyRegionId) return null;
  return (
    <>
      <Row icon={storefrontOutline} title="Listings" detail="Add places and keep them right" to="/staff/listings" />
      <Row icon={bookOutline} title="Guides" detail="Write, preview and publish" to="/staff/guides" />
      <Row
        icon={swapVerticalOutline}
        title="Import and export"
        detail="Spreadsheets and map files"
        to="/staff/import"
      />
    </>
  );
}
