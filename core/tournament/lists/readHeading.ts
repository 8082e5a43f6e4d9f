/** What a column's heading or a form's question asks for, in six languages. */
/* eslint-disable letcord/translated-text -- these words are matched in lists, never shown */
import { foldForSearch } from '../../text';

export interface Heading {
  /** `name` is a whole name, unless a `given` stands beside it. */
  kind: 'name' | 'given' | 'surname' | 'team' | 'seed' | 'other' | 'unknown';
  isPartner: boolean;
  /** It can only be a heading. "Player 1" could be an entrant. */
  isSure: boolean;
}

const oneOf = (words: string): RegExp => new RegExp(`^(?:${words.trim().replace(/\s+/g, '|')})$`);

const WORDS = {
  name: oneOf('names? fullname namen nomes? nomi nombres? noms? nominativo spielername'),
  given: oneOf('firstname forename prenoms? vorname'),
  surname: oneOf('lastname surname apelidos? sobrenome apellidos? cognome nachname familienname'),
  player: oneOf(`players? entrants? participants? participantes? partecipant[ei] jogador(?:a|es)?
    jugador(?:a|es)? giocator[ei] giocatrice joueurs? joueuse spieler(?:in)? teilnehmer(?:in)?
    atletas? athletes? inscritos iscritti inscrits`),
  partner: oneOf(`partners? partnerin partnername teammate parceir[oa] companer[oa] compagn[oa]
    partenaire (?:doppel|spiel)partners?`),
  second: oneOf('2 b second segundo secondo'),
  team: oneOf('teams? teamname pairs? duplas? equip[aeo]s? parejas? coppia squadra mannschaft'),
  seed: oneOf('seeds? seeding seeded setzung setzplatz setzliste'),
  other:
    oneOf(`e?mail courriel correo address phone mobile tel tele(?:f|ph)on\\w* telemovel celular cellulare movil handy
    whatsapp contact contac?to timestamp carimbo zeitstempel horodateur temporal cronologiche
    date data fecha datum time hora age idade edad eta alter birth\\w* jahrgang gender sexo? sexe
    level nivel niveau livello lk ntrp utr rating ranking rank points classement classifica
    categor\\w+ clube? verein(?:sname)? circolo city cidade ciudad ville country licen[cs]e id username
    notes? comments? emergency parents? guardians? responsavel encarregad[oa] event`),
  filler: oneOf(`your the of and or what whats who is s full doubles completo complet do da de del
    della du des di e y et und seu teu tu su tuo votre dein ihr vor vollstandiger no
    number optional first [a1]`),
};
type Word = keyof typeof WORDS;

function kindOf(has: (word: Word) => boolean, isKnown: boolean): Heading['kind'] {
  if (has('other')) return 'other';
  if (has('seed') && isKnown) return 'seed';
  if (has('team') && !has('player') && !has('partner')) {
    return isKnown || has('name') ? 'team' : 'unknown';
  }
  // Two of them ask for a whole name, as "Nom et prénom" does.
  const parts = (['name', 'given', 'surname'] as const).filter(has);
  if (parts.length > 0) return parts.length === 1 ? parts[0] : 'name';
  return has('partner') || (has('player') && isKnown) ? 'name' : 'unknown';
}

export function readHeading(cell: string): Heading {
  const words = foldForSearch(cell.replace(/\([^()]*\)/g, ''))
    .replace(/(?<=\p{L})\d/gu, ' $&')
    .replace(/\b(?:(?:first|given) names?|primeiro nome|nome proprio|vor)\b/, 'firstname')
    .replace(/^(?:first|last)$/, '$&name')
    .replace(/\bfirst (?=(?:and )?last)/, 'firstname ')
    .replace(/\b(?:(?:last|family) name|ultimo nome|nom de famille)\b/, 'lastname')
    .replace(/\b(?:cabe[cz]a|tete|testa) d[ei] (?:serie|chave)\b/, 'seed')
    .replace(/\b[st]ua? (?:pareja|dupla)\b/, 'partner')
    .split(' ');
  const has = (word: Word): boolean => words.some((written) => WORDS[word].test(written));
  const isKnown = words.every((word) => Object.values(WORDS).some((known) => known.test(word)));
  const kind = kindOf(has, isKnown);
  const isNumbered = words.some((word) => /^[12ab]$/.test(word));
  return {
    kind: kind === 'team' && isNumbered ? 'unknown' : kind,
    isPartner: has('partner') || has('second'),
    isSure: isKnown && !isNumbered && kind !== 'unknown',
  };
}
