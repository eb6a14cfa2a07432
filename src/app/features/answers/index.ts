import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';
import { QuestionBox } from './QuestionBox.tsx';

export const answers: AppFeature = {
  name: 'answers',
  slots: {
    // Not lazy, or it would push Ask's buttons from under a thumb.
    askTop: QuestionBox,
    'answers.ChatAnswer': part(() => import('./ChatAnswer.tsx')),
  },
};
