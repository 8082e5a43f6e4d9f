/** The Club's name on a green banner. */
import { t } from '@core/language';
import starFourPoints from '@iconify-icons/mdi/star-four-points';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';
import { SvgIcon, Row, AppText } from '../common';

interface Props {
  end?: ReactNode;
}

export default function ClubMark({ end }: Props): ReactNode {
  const { ball } = useColors();
  return (
    <Row>
      <SvgIcon icon={starFourPoints} size={20} color={ball} />
      <AppText variant="titleMedium" grow style={{ color: ball }}>
        {t('Letcord Club')}
      </AppText>
      {end}
    </Row>
  );
}
