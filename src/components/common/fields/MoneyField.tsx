/** A typed amount. Empty is null, and what can't be read is an amount that the `money` schema refuses. */
import { readAmount, writeAmount, type Money } from '@core/money';
import { useState, type ReactNode } from 'react';
import TextField from './TextField';

interface Props {
  label: string;
  /** For a new amount; one that is already there keeps its own until it is retyped. */
  currency: string;
  value: Money | null | undefined;
  onChange: (value: Money | null) => void;
  error?: string;
  hint?: string;
}

export default function MoneyField({
  label,
  currency,
  value,
  onChange,
  error,
  hint,
}: Props): ReactNode {
  const [typed, setTyped] = useState(value ? writeAmount(value) : '');
  const [problem, setProblem] = useState<string>();
  const [isTyping, setTyping] = useState(false);

  function read(text: string): void {
    const reading = text.trim() ? readAmount(text, currency) : null;
    setTyped(text);
    setProblem(reading?.ok === false ? reading.reason : undefined);
    onChange(reading && (reading.ok ? reading.money : { amount: NaN, currency }));
  }

  return (
    <TextField
      label={`${label} (${value?.currency ?? currency})`}
      inputMode="decimal"
      maxLength={24}
      value={typed}
      onChangeText={read}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      error={(isTyping ? undefined : problem) ?? error}
      hint={hint}
    />
  );
}
