import type { ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { useEngine, useStore } from '../../../runtime/context.ts';
import { createUploads } from '../../../runtime/uploads.ts';

export default function UploadsWarning(): ReactNode {
  const { length } = useStore(useEngine(createUploads).all);
  return length > 0 && <strong>{t('Recordings or pictures that are not saved yet will be lost.')} </strong>;
}
