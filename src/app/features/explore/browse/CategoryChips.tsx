import type { ReactNode } from 'react';
import { LISTING_CATEGORIES, LISTING_CATEGORY_LABELS, type ListingCategory } from '../../../../contract/explore.ts';
import { Chip } from '../../../ui/controls/Chips.tsx';
import { CATEGORY_ICONS } from '../icons.ts';

interface CategoryChipsProps {
  value: string | undefined;
  onChange(category: ListingCategory | undefined): void;
}

/** The six chips, to go inside `Chips`. Tapping the chosen one clears it. */
export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactNode {
  return LISTING_CATEGORIES.map((category) => (
    <Chip
      key={category}
      icon={CATEGORY_ICONS[category]}
      isOn={value === category}
      onChange={(isOn) => onChange(isOn ? category : undefined)}
    >
      {LISTING_CATEGORY_LABELS[category]()}
    </Chip>
  ));
}
