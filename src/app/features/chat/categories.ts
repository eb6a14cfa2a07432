import { carOutline, chatbubblesOutline, medkitOutline } from 'ionicons/icons';
import type { ChatCategory } from '../../../contract/chat.ts';
import type { Words } from '../../../contract/language/words.ts';
import { msg } from '../../../contract/language/words.ts';
import type { Tone } from '../../ui/feedback/tone.ts';

export const CATEGORIES: Record<ChatCategory, { label: Words; about: Words; icon: string; tone: Tone }> = {
  local: {
    label: msg('Local advice'),
    about: msg('Where to eat, what to see, how things work'),
    icon: chatbubblesOutline,
    tone: 'info',
  },
  medical: {
    label: msg('Medical [a kind of chat]'),
    about: msg('Advice from a medical expert'),
    icon: medkitOutline,
    tone: 'good',
  },
  roadside: {
    label: msg('Roadside/Emergency'),
    about: msg('A breakdown, an accident or other trouble'),
    icon: carOutline,
    tone: 'emergency',
  },
};
