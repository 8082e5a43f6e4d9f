/** Opens the rating form. What was typed is still there after the sheet is closed. */
import type { CourtDetail } from '@core/api/courtShapes';
import { reviewForm, reviewsApi } from '@core/api/reviews';
import { t } from '@core/language';
import starOutline from '@iconify-icons/mdi/star-outline';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useAccount, useAction } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import { call } from '@/services/api/client';
import { feelConfirmed } from '@/services/device/haptics';
import { toast } from '@/stores/prompts';
import { Action, Sheet, SubmitAction, AppText } from '../../common';
import FormText from '../../common/fields/FormText';
import Stars from './Stars';

interface Props {
  court: CourtDetail;
}

function RatingForm({ court: { id, myReview } }: Props): ReactNode {
  const { pool } = useAccount();
  const [isOpen, setOpen] = useState(false);
  const starLabels = [
    t('Tap a star'),
    t('rating::Poor'),
    t('rating::Fair'),
    t('rating::Good'),
    t('rating::Very good'),
    t('rating::Excellent'),
  ];
  const params = { id };
  const form = useServerForm(reviewForm, myReview ?? { stars: 0, text: '' }, async (body) => {
    await call(reviewsApi.write, { params, body });
    setOpen(false);
    feelConfirmed();
    toast(t('Thank you for your rating.'));
  });
  const { field: stars, fieldState } = useController({ control: form.control, name: 'stars' });
  const withdraw = useAction(reviewsApi.withdraw, {
    onDone: () => toast(t('Your rating is deleted.')),
  });

  function confirmWithdrawal(): void {
    const question = { title: t('Delete your rating?'), confirmLabel: t('Delete') };
    void withdraw.runIfSure(question, { params });
  }

  return (
    <>
      <Action
        kind="tonal"
        icon={starOutline}
        label={myReview ? t('Edit my rating') : t('Rate this court')}
        onPress={() => setOpen(true)}
      />
      {myReview && (
        <Action
          kind="quiet"
          label={t('Delete my rating')}
          isBusy={withdraw.isBusy}
          onPress={confirmWithdrawal}
        />
      )}
      <Sheet title={t('Rate this court')} isOpen={isOpen} onClose={() => setOpen(false)}>
        <Stars value={stars.value} onChange={stars.onChange} />
        <AppText centred variant="labelLarge" tone={fieldState.error ? 'error' : 'muted'}>
          {fieldState.error?.message ?? starLabels[stars.value]}
        </AppText>
        {pool === 'adult' ? (
          <FormText
            control={form.control}
            name="text"
            label={t('Your review (optional)')}
            hint={t('Adult players see it with your name.')}
            multiline
          />
        ) : (
          <AppText centred tone="muted">
            {t('Your stars count towards the average. Nobody sees your name.')}
          </AppText>
        )}
        <SubmitAction form={form} label={t('Save rating')} />
      </Sheet>
    </>
  );
}

export default function RateAction({ court }: Props): ReactNode {
  // The form starts again from a rating that was saved or deleted, also on another device.
  return <RatingForm key={JSON.stringify(court.myReview)} court={court} />;
}
