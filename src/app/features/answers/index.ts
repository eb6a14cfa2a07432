import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';

export const answers: AppFeature = {
  name: 'answers',
  slots: {
    askTop: lazy(() => import('./QuestionBox.tsx')),
    chatAnswer: lazy(() => import('./ChatAnswer.tsx')),
  },
};
