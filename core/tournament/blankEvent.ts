import { NO_CONTACT } from '../api/contactDetails';
import type { TournamentForm } from '../api/tournamentShapes';
import { HIGHEST_LEVEL, LOWEST_LEVEL, usualDiscipline, type Sport } from '../profile';
import { USUAL_RULES } from './formats';

/** What the builder starts from. */
export function blankEvent(sport: Sport = 'tennis'): TournamentForm {
  return {
    ...USUAL_RULES,
    name: '',
    about: '',
    sport,
    discipline: usualDiscipline(sport),
    ageBand: 'adult',
    startDay: '',
    endDay: '',
    startTime: '',
    endTime: '',
    venue: '',
    courtId: null,
    fee: null,
    minLevel: LOWEST_LEVEL,
    maxLevel: HIGHEST_LEVEL,
    places: 32,
    contact: NO_CONTACT,
    setFormat: 'standard',
    seeding: 'ranking',
    playersEnterResults: false,
    isPartner: false,
    hasEarlyAccess: false,
  };
}
