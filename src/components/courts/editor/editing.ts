import type { CourtForm } from '@core/api/courtShapes';
import type { Control, FieldErrors } from 'react-hook-form';

/** A new court has no pin yet. */
export type CourtDraft = Omit<CourtForm, 'pin' | 'cityId'> & Partial<Pick<CourtForm, 'pin'>>;

/** What each part of the court editor gets. */
export interface Editing {
  control: Control<CourtForm, unknown, CourtForm>;
  value: CourtDraft;
  errors: FieldErrors<CourtForm>;
  change: <Field extends keyof CourtForm>(field: Field) => (value: CourtForm[Field]) => void;
}
