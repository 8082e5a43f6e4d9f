/** An Americano as a guardian reads it: when it was, and everyone's points. */
import type { Americano } from '@core/api/americanos';
import { ROTATING_FORMAT_NAMES } from '@core/tournament/americano';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { formatWhen } from '@/services/format';
import { Column, Heading } from '../common';
import PointsTable from './PointsTable';

interface Props {
  americano: Americano;
}

export default function AmericanoRecord({ americano }: Props): ReactNode {
  const { timeZone } = useAccount().city;
  return (
    <Column gap="sm">
      <Heading>{formatWhen(americano.startedAt, timeZone)}</Heading>
      <PointsTable americano={americano} title={ROTATING_FORMAT_NAMES[americano.format]} />
    </Column>
  );
}
