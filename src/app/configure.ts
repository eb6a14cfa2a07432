import { setupIonicReact } from '@ionic/react';
import * as z from 'zod';

// The content security policy forbids the code that zod would otherwise generate.
z.config({ jitless: true });
setupIonicReact({ animated: !matchMedia('(prefers-reduced-motion: reduce)').matches });
