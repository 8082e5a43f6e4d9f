/** A player's answer for one date of a game: two big buttons, of which the chosen one stays filled. */
import { invitesApi, type YesOrNo } from '@core/api/invites';
import { t } from '@core/language';
import check from '@iconify-icons/mdi/check-bold';
import close from '@iconify-icons/mdi/close-thick';
import timerSand from '@iconify-icons/mdi/timer-sand';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTask } from '@/hooks';
import { untilReloaded } from '@/services/api/refresh';
import { call } from '@/services/api/client';
import { feelConfirmed } from '@/services/device/haptics';
import type { OpenMatch } from '@/services/invites/openMatch';
import { radius, space, useColors } from '@/theme';
import { AppText, Column, Row, SvgIcon, Tappable, type Icon } from '../../common';
import ClashWarning from '../ClashWarning';

interface Props {
  game: OpenMatch;
  /** For a place that stops showing the game once it is answered. */
  onAnswered?: () => unknown;
}

interface ChoiceProps {
  label: string;
  icon: Icon;
  isChosen: boolean;
  chosenColors: [ground: string, ink: string];
  isBusy: boolean;
  onChoose: () => void;
}

function Choice({ label, icon, isChosen, chosenColors, isBusy, onChoose }: ChoiceProps): ReactNode {
  const { surface, onSurface, outline, primary } = useColors();
  const [backgroundColor, color] = isChosen ? chosenColors : [surface, onSurface];
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-busy={isBusy}
      onPress={() => isChosen || onChoose()}
      style={[styles.choice, { backgroundColor, borderColor: isChosen ? primary : outline }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <SvgIcon icon={icon} size={20} color={color} />
      )}
      <AppText variant="titleMedium" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Tappable>
  );
}

export default function InOrOut({ game, onAnswered }: Props): ReactNode {
  const colors = useColors();
  const { id, version, me, opening } = game;

  async function send(answer: YesOrNo): Promise<void> {
    await call(invitesApi.answer, { params: { id }, body: { answer, version } });
    feelConfirmed();
    await Promise.all([onAnswered?.(), untilReloaded()]);
  }
  const sayIn = useTask(() => send('accepted'));
  const sayOut = useTask(() => send('declined'));

  const isIn = me?.answer === 'accepted';
  const isQueued = me?.answer === 'queued';
  const wouldWait =
    opening.placesLeft === 0 && (me?.answer === 'asked' || me?.answer === 'declined');

  function chooseOut(): void {
    const isWaitedFor = opening.queueLength > 0;
    const canReturn = !isWaitedFor && (me?.isRegular || me?.isHost);
    if (!isIn || canReturn) return sayOut.run();
    void sayOut.runIfSure({
      title: t('Give up your place?'),
      message: isWaitedFor
        ? t('It goes at once to the next on the waiting list.')
        : t('To play after all, you would have to join again.'),
      confirmLabel: t('place::Give it up'),
      cancelLabel: t('Stay'),
    });
  }

  return (
    <Column gap="sm">
      {me?.answer !== 'declined' && <ClashWarning startsAt={game.startsAt} match={game} />}
      {(wouldWait || isQueued) && (
        <AppText tone="muted" centred>
          {isQueued
            ? t('We’ll tell you as soon as you have a place.')
            : t('It’s full, so you would join the waiting list.')}
        </AppText>
      )}
      <Row role="radiogroup" aria-label={t('Are you playing?')} style={styles.choices}>
        <Choice
          label={isQueued ? t('I’m waiting') : t('I’m in')}
          icon={isQueued ? timerSand : check}
          isChosen={isIn || isQueued}
          chosenColors={
            isQueued ? [colors.caution, colors.onCaution] : [colors.ball, colors.onBall]
          }
          isBusy={sayIn.isBusy}
          onChoose={() => sayOut.isBusy || sayIn.run()}
        />
        <Choice
          label={t('I’m out')}
          icon={close}
          isChosen={me?.answer === 'declined'}
          chosenColors={[colors.inverseSurface, colors.inverseOnSurface]}
          isBusy={sayOut.isBusy}
          onChoose={() => sayIn.isBusy || chooseOut()}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  choices: { alignItems: 'stretch' },
  choice: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, fontSize: 18 },
});
