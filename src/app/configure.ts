import { setupIonicReact } from '@ionic/react';
import * as z from 'zod';
import { keepEnterForIme } from './ui/forms/ime.ts';

// The content security policy forbids the code that zod would otherwise generate.
z.config({ jitless: true });
// Android's Back button is handled by the device's own adapter.
setupIonicReact({ animated: !matchMedia('(prefers-reduced-motion: reduce)').matches, hardwareBackButton: false });
keepEnterForIme();
