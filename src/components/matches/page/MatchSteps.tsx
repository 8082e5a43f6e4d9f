/** What the viewer can do about a match: confirm or dispute it, or edit or withdraw their own. */
import { matchesApi } from '@core/api/matches';
import type { MatchDetail } from '@core/api/matchShapes';
import { t } from '@core/language';
import { DISPUTE_REASON_NAMES } from '@core/matches';
import check from '@iconify-icons/mdi/check';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/hooks';
import { untilReloaded } from '@/services/api/refresh';
import { feelConfirmed } from '@/services/device/haptics';
import { Action, ItemRow, optionsFrom, Panel, Row, Sheet, AppText } from '../../common';

interface Props {
  match: MatchDetail;
}

function Answers({ match: { id, version, steps, isHeldByEvent } }: Props): ReactNode {
  const mayConfirm = steps.includes('confirm');
  const [isDisputing, setDisputing] = useState(false);
  const confirming = useAction(matchesApi.confirm, {
    onDone() {
      feelConfirmed();
      return untilReloaded();
    },
  });
  const disputing = useAction(matchesApi.dispute);
  return (
    <Row>
      <Action
        grow
        kind="outline"
        label={mayConfirm ? t('Dispute') : t('Tell the organiser it’s wrong')}
        onPress={() => setDisputing(true)}
        isBusy={disputing.isBusy}
      />
      {mayConfirm && (
        <Action
          grow
          icon={check}
          label={t('Confirm')}
          onPress={() => confirming.run({ params: { id }, body: { version } })}
          isBusy={confirming.isBusy}
        />
      )}
      <Sheet title={t('What’s wrong?')} isOpen={isDisputing} onClose={() => setDisputing(false)}>
        <AppText tone="muted">
          {isHeldByEvent
            ? t('It goes to the organiser, to be corrected.')
            : t('It goes to whoever logged it, to be corrected.')}
        </AppText>
        <Panel tight>
          {optionsFrom(DISPUTE_REASON_NAMES).map(({ value: reason, label }) => (
            <ItemRow
              key={reason}
              title={label}
              onPress={() => {
                setDisputing(false);
                disputing.run({ params: { id }, body: { version, reason } });
              }}
            />
          ))}
        </Panel>
      </Sheet>
    </Row>
  );
}

function Corrections({ match: { id, status } }: Props): ReactNode {
  const navigation = useNavigation();
  const withdrawing = useAction(matchesApi.withdraw, { onDone: () => navigation.goBack() });
  const [removal, title] =
    status === 'saved' || status === 'expired'
      ? [t('Remove'), t('Remove this match?')]
      : [t('result::Withdraw'), t('Withdraw this match?')];

  function withdraw(): void {
    const question = {
      title,
      message: t('It won’t count for anyone who played in it, and they are told.'),
      confirmLabel: removal,
    };
    void withdrawing.runIfSure(question, { params: { id } });
  }

  return (
    <Row>
      <Action grow kind="danger" label={removal} onPress={withdraw} isBusy={withdrawing.isBusy} />
      <Action
        grow
        kind={status === 'disputed' ? 'main' : 'tonal'}
        label={status === 'expired' ? t('Send again') : t('Edit')}
        onPress={() => navigation.navigate('EditMatch', { id })}
      />
    </Row>
  );
}

export default function MatchSteps({ match }: Props): ReactNode {
  return match.steps.includes('edit') ? <Corrections match={match} /> : <Answers match={match} />;
}
