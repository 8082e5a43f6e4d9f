/** One review, with the manager's reply. */
import { reviewsApi, type Review } from '@core/api/reviews';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import { call } from '@/services/api/client';
import { formatNearDay } from '@/services/format';
import { radius, space, useColors } from '@/theme';
import { Column, Panel, Portrait, Row, AppText } from '../../common';
import ReportAction from '../../common/ReportAction';
import ReplyAction from './ReplyAction';
import Stars from './Stars';

interface Props {
  review: Review;
  canReply: boolean;
}

export default function ReviewTile({ review, canReply }: Props): ReactNode {
  const { id, author, stars, text, reply, writtenAt, isMine } = review;
  const colors = useColors();
  const { timeZone } = useAccount().city;
  const reportTitle = isMine ? t('Report the reply') : t('Report this review');
  return (
    <Panel>
      <Row gap="md">
        <Portrait person={author} size={40} />
        <Column grow>
          <AppText variant="titleSmall" numberOfLines={1}>
            {isMine ? t('You') : author.name}
          </AppText>
          <Row wrap style={styles.verdict}>
            <Stars value={stars} />
            <AppText variant="bodySmall" tone="muted">
              {formatNearDay(dayIn(timeZone, writtenAt), timeZone)}
            </AppText>
          </Row>
        </Column>
        {(!isMine || reply !== '') && (
          <ReportAction
            title={reportTitle}
            color={colors.outline}
            send={(body) => call(reviewsApi.report, { params: { id }, body })}
          />
        )}
      </Row>
      {text ? <AppText>{text}</AppText> : null}
      {reply ? (
        <Column style={[styles.reply, { backgroundColor: colors.surfaceVariant }]}>
          <AppText variant="labelMedium" tone="muted">
            {t('The manager replied')}
          </AppText>
          <AppText>{reply}</AppText>
        </Column>
      ) : null}
      {canReply && <ReplyAction review={review} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  verdict: { rowGap: 0 },
  reply: { borderRadius: radius.field, padding: space.md },
});
