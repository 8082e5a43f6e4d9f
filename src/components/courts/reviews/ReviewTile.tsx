/** One review, with the manager's reply. */
import { reviewsApi, type Review } from '@core/api/reviews';
import { dayIn } from '@core/time';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import { call } from '@/services/api/client';
import { formatNearDay } from '@/services/format';
import { radius, space, useColors } from '@/theme';
import { Column, IconAction, Panel, Portrait, ReportSheet, Row, Words } from '../../common';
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
  const [isReporting, setReporting] = useState(false);
  const reportTitle = isMine ? 'Report the reply' : 'Report this review';
  return (
    <Panel>
      <Row gap="md">
        <Portrait person={author} size={40} />
        <Column grow>
          <Words variant="titleSmall" numberOfLines={1}>
            {isMine ? 'You' : author.name}
          </Words>
          <Row wrap style={styles.verdict}>
            <Stars value={stars} />
            <Words variant="bodySmall" tone="muted">
              {formatNearDay(dayIn(timeZone, writtenAt), timeZone)}
            </Words>
          </Row>
        </Column>
        {(!isMine || reply !== '') && (
          <IconAction
            icon={flagOutline}
            label={reportTitle}
            color={colors.outline}
            onPress={() => setReporting(true)}
          />
        )}
      </Row>
      {text ? <Words>{text}</Words> : null}
      {reply ? (
        <Column style={[styles.reply, { backgroundColor: colors.surfaceVariant }]}>
          <Words variant="labelMedium" tone="muted">
            The manager replied
          </Words>
          <Words>{reply}</Words>
        </Column>
      ) : null}
      {canReply && <ReplyAction key={reply} review={review} />}
      {isReporting && (
        <ReportSheet
          isOpen
          title={reportTitle}
          onClose={() => setReporting(false)}
          send={(body) => call(reviewsApi.report, { params: { id }, body })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  verdict: { rowGap: 0 },
  reply: { borderRadius: radius.field, padding: space.md },
});
