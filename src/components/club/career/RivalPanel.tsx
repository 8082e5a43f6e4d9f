/** My record against the opponent I have played most. */
import type { Career } from '@core/api/club/career';
import type { Person } from '@core/api/fields';
import { t } from '@core/language';
import { firstName } from '@core/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import { Action, Column, Panel, Portrait, Row, AppText } from '../../common';

interface Props {
  career: Career;
}

function NamedPortrait({ person, label }: { person: Person; label: string }): ReactNode {
  return (
    <Column grow gap="xs" style={styles.portrait}>
      <Portrait person={person} size={56} />
      <AppText variant="labelLarge" centred numberOfLines={2}>
        {label}
      </AppText>
    </Column>
  );
}

function describeRecord(name: string, won: number, lost: number): string {
  const count = won + lost;
  if (won === lost)
    return t('Level after {count, plural, one {# match} other {# matches}}.', { count });
  return won > lost
    ? t('You lead after {count, plural, one {# match} other {# matches}}.', { count })
    : t('{name} leads after {count, plural, one {# match} other {# matches}}.', { name, count });
}

export default function RivalPanel({ career }: Props): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const { rival } = career;
  const { sport, discipline } = rival ?? career;
  if (!rival) {
    return (
      <Panel title={t('Your rival')}>
        <AppText tone="muted">{t('Whoever you play most becomes your rival.')}</AppText>
        <Action
          kind="tonal"
          label={t('Log a match')}
          onPress={() => navigation.navigate('LogMatch', { sport, discipline })}
        />
      </Panel>
    );
  }
  const { player, won, lost, canInvite } = rival;
  return (
    <Panel title={t('Your rival')}>
      <Row>
        <NamedPortrait person={account} label={t('You')} />
        <AppText variant="displaySmall">{`${won}–${lost}`}</AppText>
        <NamedPortrait person={player} label={player.name} />
      </Row>
      <AppText tone="muted" centred>
        {describeRecord(firstName(player.name), won, lost)}
      </AppText>
      {canInvite && (
        <Action
          kind="tonal"
          label={t('Invite to a rematch')}
          onPress={() =>
            navigation.navigate('NewInvite', { playerId: player.id, sport, discipline })
          }
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ portrait: { alignItems: 'center', alignSelf: 'flex-start' } });
