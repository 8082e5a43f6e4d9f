/** One entrant of a pasted list, with a tick to add it and any warnings about it. */
import { t } from '@core/language';
import type { ReviewedEntrant } from '@core/tournament';
import unticked from '@iconify-icons/mdi/checkbox-blank-outline';
import ticked from '@iconify-icons/mdi/checkbox-marked';
import barred from '@iconify-icons/mdi/close-box-outline';
import type { ReactNode } from 'react';
import { Callout, Column, ItemRow, Tag, Tappable } from '../../common';

interface Props {
  entrant: ReviewedEntrant;
  isTicked: boolean;
  onToggle: () => void;
}

export default function ListedLine({ entrant, isTicked, onToggle }: Props): ReactNode {
  const isUnfit = entrant.status === 'unfit';
  const box = isTicked ? ticked : unticked;
  return (
    <Column>
      <Tappable role="checkbox" aria-checked={isTicked} disabled={isUnfit} onPress={onToggle}>
        <ItemRow
          icon={isUnfit ? barred : box}
          title={entrant.name}
          end={entrant.seed && <Tag tone="mint" label={t('Seed {seed}', { seed: entrant.seed })} />}
        />
      </Tappable>
      <Callout tone="caution" text={entrant.warnings.join(' ')} />
    </Column>
  );
}
