export interface WhenFieldProps {
  label: string;
  mode: 'date' | 'time';
  /** yyyy-MM-dd or HH:mm, as on the city's wall; empty until picked. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last day that can be picked. */
  min?: string;
  max?: string;
  error?: string;
  hint?: string;
}
