/** One child on the dashboard, with the guardian's controls. */
import { BAND_NAMES } from '@core/age';
import { guardianApi, type Child } from '@core/api/guardians';
import { t } from '@core/language';
import { firstName } from '@core/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { formatDay } from '@/services/format';
import { Action, Panel, Row, AppText } from '../common';
import ChildRow from './ChildRow';

interface Props {
  child: Child;
}

export default function ChildTile({ child }: Props): ReactNode {
  const { id, consent, nextBand } = child;
  const name = firstName(child.name);
  const navigation = useNavigation();
  const restore = useAction(guardianApi.approve);
  const revoke = useAction(guardianApi.revoke);

  function confirmRevoking(): void {
    const question = {
      title: t('Revoke {name}’s access?', { name }),
      message: t(
        '{name} is signed out and hidden from other players. Planned matches are cancelled, and entries in events are withdrawn. Nothing else is lost, and you can restore access.',
        { name },
      ),
      confirmLabel: t('Revoke access'),
    };
    void revoke.runIfSure(question, { params: { id } });
  }

  return (
    <Panel role="group" aria-label={child.name}>
      <ChildRow child={child} />
      {nextBand && (
        <AppText tone="muted">
          {nextBand.band === 'adult'
            ? t('Your access ends on {day}, when {name} turns 18.', {
                day: formatDay(nextBand.day),
                name,
              })
            : t('Moves up to {band} on {day}.', {
                band: BAND_NAMES[nextBand.band],
                day: formatDay(nextBand.day),
              })}
        </AppText>
      )}
      <Row>
        {consent === 'revoked' ? (
          <Action
            grow
            kind="outline"
            label={t('Restore')}
            isBusy={restore.isBusy}
            onPress={() => restore.run({ params: { id } })}
          />
        ) : (
          <Action
            grow
            kind="danger"
            label={t('Revoke')}
            isBusy={revoke.isBusy}
            onPress={confirmRevoking}
          />
        )}
        <Action grow label={t('Activity')} onPress={() => navigation.navigate('Child', { id })} />
      </Row>
      {consent === 'revoked' && (
        <Action
          kind="quiet"
          label={t('Delete account')}
          onPress={() => navigation.navigate('DeleteChild', { id })}
        />
      )}
    </Panel>
  );
}
