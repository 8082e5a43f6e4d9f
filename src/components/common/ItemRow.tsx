/** One line of a list or menu: a picture or icon, a title, a detail, and something at its end. */
import type { Person } from '@core/api/fields';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors } from '@/theme';
import Column from './Column';
import SvgIcon, { type Icon } from './SvgIcon';
import Portrait from './Portrait';
import Tappable from './Tappable';
import AppText from './AppText';

interface Props {
  title: string;
  detail?: string;
  icon?: Icon;
  person?: Pick<Person, 'name' | 'photoId'>;
  /** Replaces the chevron of a row that can be pressed. */
  end?: ReactNode;
  onPress?: () => void;
}

export default function ItemRow({ title, detail, icon, person, end, onPress }: Props): ReactNode {
  const colors = useColors();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame {...(onPress && { onPress })} style={[styles.row, onPress && styles.roomy]}>
      {person && <Portrait person={person} />}
      {icon && <SvgIcon icon={icon} color={colors.primary} />}
      <Column grow>
        <AppText variant="titleMedium" numberOfLines={2}>
          {title}
        </AppText>
        {detail ? <AppText tone="muted">{detail}</AppText> : null}
      </Column>
      {end === undefined && onPress ? <SvgIcon icon={chevronRight} color={colors.outline} /> : end}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.md },
  roomy: { minHeight: 52, paddingVertical: space.sm },
});
