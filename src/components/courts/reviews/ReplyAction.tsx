/** Opens the manager's answer to a review. */
import { replyForm, reviewsApi, type Review } from '@core/api/reviews';
import { t } from '@core/language';
import replyOutline from '@iconify-icons/mdi/reply-outline';
import { useState, type ReactNode } from 'react';
import { useServerForm } from '@/hooks/useServerForm';
import { call } from '@/services/api/client';
import { Action, Row, Sheet, SubmitAction, AppText } from '../../common';
import FormText from '../../common/fields/FormText';

interface Props {
  review: Review;
}

export default function ReplyAction({
  review: { id, author, text, reply, version },
}: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const form = useServerForm(replyForm, { reply, version }, async (body) => {
    await call(reviewsApi.reply, { params: { id }, body });
    setOpen(false);
  });
  return (
    <Row>
      <Action
        kind="quiet"
        icon={replyOutline}
        label={reply ? t('Edit reply') : t('Reply')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={t('Reply to {name}', { name: author.name })}
        isOpen={isOpen}
        onClose={() => setOpen(false)}
      >
        {text ? <AppText tone="muted">{text}</AppText> : null}
        <FormText
          control={form.control}
          name="reply"
          label={t('Your reply')}
          hint={reply ? t('Clear it to take your reply back.') : t('It shows under the review.')}
          multiline
        />
        <SubmitAction form={form} label={t('Save reply')} />
      </Sheet>
    </Row>
  );
}
