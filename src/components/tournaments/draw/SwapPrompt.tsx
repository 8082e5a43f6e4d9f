/** Takes the footer's place while one entrant of a swap is picked. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import type { Swaps } from '@/hooks/tournaments/useSwaps';
import { Action, AppText, Row } from '../../common';

interface Props {
  event: Tournament;
  swaps: Swaps;
  /** What else can be done with the entrant. */
  children?: ReactNode;
}

export default function SwapPrompt({ event, swaps, children }: Props): ReactNode {
  const picked = event.entries.find(({ id }) => id === swaps.pickedId);
  if (!picked) return null;
  return (
    <>
      <AppText centred role="status" variant="titleSmall">
        {t('Who swaps places with {name}?', { name: picked.name })}
      </AppText>
      <Row>
        <Action grow kind="outline" label={t('Cancel')} onPress={() => swaps.pick(picked.id)} />
        {children}
      </Row>
    </>
  );
}
