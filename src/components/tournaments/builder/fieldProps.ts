import type { TournamentForm } from '@core/api/tournamentShapes';
import type { ServerForm } from '@/hooks';

/** What each part of the builder is handed. */
export interface FieldProps {
  form: ServerForm<TournamentForm, TournamentForm>;
  value: TournamentForm;
  change: (changes: Partial<TournamentForm>) => void;
}
