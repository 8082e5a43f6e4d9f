export const DEMO_PASSWORD = 'deuce-court-40';

export const DEMO_LOGINS = {
  player: { name: 'Ana Silva', email: 'ana@letcord.test', role: 'player' },
  member: { name: 'Marta Reis', email: 'marta@letcord.test', role: 'Club member' },
  organiser: { name: 'Rui Neves', email: 'rui@letcord.test', role: 'court manager and organiser' },
  guardian: { name: 'Helena Matos', email: 'helena@letcord.test', role: 'guardian' },
  youth: { name: 'Tiago Matos', email: 'tiago@letcord.test', role: 'youth player, 15' },
  operator: { name: 'Olga Freitas', email: 'olga@letcord.test', role: 'operator' },
} as const;
