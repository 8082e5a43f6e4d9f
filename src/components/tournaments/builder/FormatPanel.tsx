/** A category's format, which is only stated once the draw has fixed it. */
import { tournamentForm, type CategorySettings, type Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { describeDraw, FORMAT_NAMES, formatOf } from '@core/tournament';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import type { ReactNode } from 'react';
import { formatRules } from '@/services/tournaments/format';
import { Callout, ItemRow, Panel, SwitchRow } from '../../common';
import type { ValueProps } from './fieldProps';
import FormatFields from './FormatFields';
import LeaguePrice from './LeaguePrice';

function whenFull(value: CategorySettings): string | null {
  if (!tournamentForm.shape.places.safeParse(value.places).success) return null;
  return [
    value.discipline === 'doubles'
      ? t('With all {count} pairs:', { count: value.places })
      : t('With all {count} players:', { count: value.places }),
    ...describeDraw(value.places, value),
  ].join('\n');
}

export default function FormatPanel({
  existing,
  ...fields
}: ValueProps & { existing?: Tournament }): ReactNode {
  const { value } = fields;
  return (
    <Panel title={t('Format')}>
      {existing?.draw ? (
        <ItemRow
          icon={lockOutline}
          title={t('{format}, fixed by the draw', { format: FORMAT_NAMES[existing.format] })}
          detail={formatRules(existing)}
        />
      ) : (
        <>
          <FormatFields {...fields} />
          <Callout tone="mint" text={whenFull(value)} />
        </>
      )}
      {formatOf(value).isLeague && existing?.format !== value.format && <LeaguePrice />}
      <SwitchRow
        label={t('Players enter results')}
        detail={t('Each can enter the score of their own match. Only you correct one.')}
        value={value.playersEnterResults}
        onChange={(playersEnterResults) => fields.change({ playersEnterResults })}
      />
    </Panel>
  );
}
