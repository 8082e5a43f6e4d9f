/** The demo's courts. The streets are Lisbon's; the clubs are made up. */
import type { CourtForm } from '@core/api/courtShapes';
import type { Scene } from './drawCourt';

export interface Venue
  extends
    Pick<CourtForm, 'name' | 'address' | 'pin' | 'surfaces'>,
    Partial<Pick<CourtForm, 'about' | 'isCovered' | 'isLit' | 'isPartner'>> {
  euros: number;
  offer?: string;
  /** Its pictures, which also tell its sports. */
  scenes: Scene[];
  /** One digit per review. */
  stars: string;
}

export const VENUES: Venue[] = [
  {
    name: 'Jamor Courts',
    address: 'Estrada da Costa 12, Cruz Quebrada',
    pin: { lat: 38.7072, lng: -9.2528 },
    about:
      'Eight clay courts and two hard ones among the pines, five minutes from the train. Showers, a stringer and a café with a terrace.',
    surfaces: ['clay', 'hard'],
    isLit: true,
    isPartner: true,
    euros: 18,
    offer: 'Second hour free before noon',
    scenes: [
      ['tennis', 'clay', 'park', 'day'],
      ['tennis', 'clay', 'park', 'night'],
      ['tennis', 'blue', 'park', 'sunset'],
    ],
    stars: '55545555455545',
  },
  {
    name: 'Riverside Club',
    address: 'Avenida de Brasília 210, Belém',
    pin: { lat: 38.6962, lng: -9.1915 },
    about: 'Padel and tennis by the water. Rackets to borrow at the desk.',
    surfaces: ['turf', 'hard'],
    isLit: true,
    isPartner: true,
    euros: 24,
    scenes: [
      ['padel', 'turf', 'shore', 'sunset'],
      ['tennis', 'blue', 'town', 'night'],
    ],
    stars: '545545455',
  },
  {
    name: 'Oriente Indoor',
    address: 'Rua do Bojador 45, Parque das Nações',
    pin: { lat: 38.7728, lng: -9.0962 },
    about: 'Six courts under one timber roof, so it never rains.',
    surfaces: ['hard', 'turf'],
    isCovered: true,
    isLit: true,
    euros: 28,
    offer: 'Free balls with a first booking',
    scenes: [
      ['tennis', 'violet', 'hall', 'day'],
      ['padel', 'turf', 'hall', 'day'],
    ],
    stars: '4554535',
  },
  {
    name: 'Monsanto Lawns',
    address: 'Estrada do Penedo 3, Monsanto',
    pin: { lat: 38.7338, lng: -9.1968 },
    about: 'Three grass courts in the forest park. Flat soles only.',
    surfaces: ['grass'],
    euros: 32,
    scenes: [
      ['tennis', 'grass', 'park', 'day'],
      ['tennis', 'grass', 'park', 'sunset'],
    ],
    stars: '545444',
  },
  {
    name: 'Caparica Sands',
    address: 'Praia de São João, Costa da Caparica',
    pin: { lat: 38.6568, lng: -9.2498 },
    surfaces: ['sand'],
    isPartner: true,
    euros: 12,
    scenes: [
      ['beach-tennis', 'sand', 'shore', 'day'],
      ['beach-tennis', 'sand', 'shore', 'sunset'],
    ],
    stars: '54454',
  },
  {
    name: 'Alvalade Padel',
    address: 'Avenida do Brasil 88, Alvalade',
    pin: { lat: 38.7585, lng: -9.1465 },
    surfaces: ['turf'],
    isLit: true,
    euros: 22.5,
    scenes: [['padel', 'turf', 'town', 'night']],
    stars: '4453',
  },
  {
    name: 'Graça Public Court',
    address: 'Calçada do Monte 20, Graça',
    pin: { lat: 38.7182, lng: -9.1318 },
    about: 'First come, first served. Give way after an hour when others wait.',
    surfaces: ['hard'],
    euros: 0,
    scenes: [['tennis', 'blue', 'town', 'day']],
    stars: '34243',
  },
  {
    name: 'Carnide Clay',
    address: 'Largo da Luz 7, Carnide',
    pin: { lat: 38.7712, lng: -9.1925 },
    surfaces: ['clay'],
    euros: 14,
    scenes: [['tennis', 'clay', 'town', 'sunset']],
    stars: '',
  },
];
