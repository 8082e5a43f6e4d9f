import type { tournamentForm, TournamentForm } from '@core/api/tournamentShapes';
import type { z } from 'zod';
import type { ServerForm } from '@/hooks/useServerForm';

export interface ValueProps {
  value: TournamentForm;
  change: (changes: Partial<TournamentForm>) => void;
}

/** What each part of the builder is handed. */
export interface FieldProps extends ValueProps {
  form: ServerForm<z.input<typeof tournamentForm>, TournamentForm>;
}
