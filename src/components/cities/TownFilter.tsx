/** Narrows a list from my metro area to my own town. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { ChipChoices } from '../common';

interface Props {
  onlyMyTown: true | undefined;
  onChange: (onlyMyTown: true | undefined) => void;
}

export default function TownFilter({ onlyMyTown, onChange }: Props): ReactNode {
  const { city } = useAccount();
  return (
    <ChipChoices
      label={t('Area')}
      options={[
        { value: 'city', label: t('{city} area', { city: city.name }) },
        { value: 'town', label: t('Only my town') },
      ]}
      value={onlyMyTown ? 'town' : 'city'}
      onChange={(choice) => onChange(choice === 'town' || undefined)}
    />
  );
}
