/** A labelled set of chips: one choice, or several when `value` is a list. */
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';
import ChoiceChip from './ChoiceChip';
import Column from '../Column';
import FieldMessage from './FieldMessage';
import type { Option } from './options';
import Row from '../Row';
import AppText from '../AppText';

type Key = string | number | null;

interface Props<Value extends Key | Key[]> {
  label: string;
  options: readonly Option<NoInfer<Value extends (infer Item)[] ? Item : Value>>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
  error?: string;
  /** One line that scrolls sideways, as a filter bar; the label is then only spoken. */
  inline?: boolean;
  /** An inline bar on a page runs on through its margins, to the screen's edges. */
  toEdges?: boolean;
}

export default function ChipChoices<Value extends Key | Key[]>({
  label,
  options,
  value,
  onChange,
  error,
  inline,
  toEdges,
}: Props<Value>): ReactNode {
  const several: unknown[] | null = Array.isArray(value) ? value : null;
  const chips = (
    <Row
      wrap={!inline}
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.chips}
    >
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          role={several ? 'checkbox' : 'radio'}
          selected={(several ?? [value]).includes(option.value)}
          onPress={() => onChange((several ? xor(several, [option.value]) : option.value) as Value)}
        />
      ))}
    </Row>
  );
  if (inline) {
    return (
      <ScrollView
        horizontal
        // A mouse has no other way to the chips at the far end.
        showsHorizontalScrollIndicator={Platform.OS === 'web'}
        keyboardShouldPersistTaps="handled"
        style={[styles.bar, toEdges && styles.wide]}
        contentContainerStyle={toEdges && styles.inset}
      >
        {chips}
      </ScrollView>
    );
  }
  return (
    <Column>
      <AppText variant="labelLarge" tone="muted">
        {label}
      </AppText>
      {chips}
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  bar: { flexGrow: 0, flexShrink: 0 },
  wide: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
});
