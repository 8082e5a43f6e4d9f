import type { tournamentForm, TournamentForm } from '@core/api/tournamentShapes';
import type { z } from 'zod';
import type { ServerForm } from '@/hooks';

/** What each part of the builder is handed. */
export interface FieldProps {
  form: ServerForm<z.input<typeof tournamentForm>, TournamentForm>;
  value: TournamentForm;
  change: (changes: Partial<TournamentForm>) => void;
}
