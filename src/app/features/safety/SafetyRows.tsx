import { banOutline, helpBuoyOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout/List.tsx';

export default function SafetyRows(): ReactNode {
  return (
    <>
      <Row icon={banOutline} tone="plain" title="Blocked users" to="/blocked" />
      <Row icon={helpBuoyOutline} tone="plain" title="Rules and support" to="/terms" />
    </>
  );
}
