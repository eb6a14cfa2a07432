import { carOutline, chatbubblesOutline, medkitOutline } from 'ionicons/icons';
import type { ChatCategory } from '../../../contract/chat.ts';
import type { Tone } from '../../ui/feedback/tone.ts';

export const CATEGORIES: Record<ChatCategory, { label: string; about: string; icon: string; tone: Tone }> = {
  local: {
    label: 'Local advice',
    about: 'Where to eat, what to see, how things work',
    icon: chatbubblesOutline,
    tone: 'info',
  },
  medical: { label: 'Medical', about: 'Advice from a medical expert', icon: medkitOutline, tone: 'good' },
  roadside: {
    label: 'Roadside/Emergency',
    about: 'A breakdown, an accident or other trouble',
    icon: carOutline,
    tone: 'emergency',
  },
};
