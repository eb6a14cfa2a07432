import type { ReactNode } from 'react';
import { EmergencyNumbers } from '../emergency/index.ts';

/** It waits for no listings, so it shows even where the rest of an answer cannot. */
export function Danger(): ReactNode {
  return (
    <div className="answer-danger stack">
      <p role="alert">
        <strong>If anyone is in danger, call now.</strong> This message is automatic, and nobody has been called.
      </p>
      <EmergencyNumbers />
    </div>
  );
}
