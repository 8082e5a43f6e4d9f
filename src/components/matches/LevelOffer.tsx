/** Offers to bring the profile's level in line with results. Nothing changes unless it is pressed. */
import { profileApi } from '@core/api/profile';
import { t } from '@core/language';
import { formatLevel, type Sport } from '@core/profile';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';
import { Action, Callout } from '../common';

interface Props {
  sport: Sport;
  level: number;
  selfRated: number;
}

export default function LevelOffer({ sport, level, selfRated }: Props): ReactNode {
  const updating = useTask(
    async () => {
      const profile = await call(profileApi.get, {});
      const levels = profile.levels.map((own) => (own.sport === sport ? { sport, level } : own));
      await call(profileApi.update, { body: { levels, version: profile.version } });
    },
    { onDone: () => toast(t('Your level is now {level}.', { level: formatLevel(level) })) },
  );
  return (
    <>
      <Callout
        tone="mint"
        text={
          level > selfRated
            ? t(
                'Your results put you above the level on your profile. Update it to be matched with closer opponents.',
              )
            : t(
                'Your results put you below the level on your profile. Update it to be matched with closer opponents.',
              )
        }
      />
      <Action
        kind="outline"
        label={t('Set my level to {level}', { level: formatLevel(level) })}
        onPress={updating.run}
        isBusy={updating.isBusy}
      />
    </>
  );
}
