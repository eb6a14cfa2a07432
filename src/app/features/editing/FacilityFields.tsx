import type { ReactNode } from 'react';
import { FACILITIES, FACILITY_LABELS } from '../../../contract/explore/facilities.ts';
import { t } from '../../../contract/language/words.ts';
import { Select } from '../../ui/forms/Select.tsx';
import type { Editor } from './editor.ts';
import type { ListingValues } from './kinds.ts';

export function FacilityFields({
  editor,
  values,
}: {
  editor: Editor<ListingValues>;
  values: ListingValues;
}): ReactNode {
  const isForCare = values.category === 'health' || values.emergency !== '';
  return FACILITIES.filter((name) => name !== 'emergency' || isForCare).map((name) => (
    <Select<string>
      key={name}
      label={editor.kind.labels[name]()}
      options={{ '': t('Not known'), ...FACILITY_LABELS[name] }}
      value={values[name]}
      onChange={(value) => editor.change({ [name]: value })}
    />
  ));
}
