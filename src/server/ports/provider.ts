import type { PublicSettings } from '../../contract/system.ts';
import type { Job } from '../jobs/jobs.ts';

/** An outside service that the settings switch on. */
export interface Provider {
  name: string;
  /** What the app needs in order to use it. */
  publicSettings?: Partial<PublicSettings>;
  /** Where the app's page connects to. The content security policy opens these and no others. */
  origins?: string[];
  jobs?: Job[];
  /** Tries the service and says what it found, or throws an error that says what to fix. */
  check(): Promise<string>;
}
