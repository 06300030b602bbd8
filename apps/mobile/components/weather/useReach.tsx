import type { Region } from '@roads/core';
import { type ReactNode, useState } from 'react';
import { Segmented } from '@/components/ui';

interface Reach {
  /** Whose feed to read. */
  regionId: string;
  isNationwide: boolean;
  picker: ReactNode;
}

/** A card's choice between the state and the nation. `what` names the choice for a screen reader. */
export function useReach({ id, name, nationId }: Region, what: string): Reach {
  const [isNationwide, setNationwide] = useState(false);
  if (nationId === null) return { regionId: id, isNationwide: false, picker: null };
  const options = [
    { value: false, label: name },
    { value: true, label: 'Nationwide' },
  ];
  return {
    regionId: isNationwide ? nationId : id,
    isNationwide,
    picker: (
      <Segmented label={`Area of ${what}`} options={options} value={isNationwide} onChange={setNationwide} />
    ),
  };
}
