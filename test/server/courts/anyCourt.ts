import { courtsApi } from '@core/api/courts';
import type { CourtForm } from '@core/api/courtShapes';
import { reviewsApi, type Review } from '@core/api/reviews';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { CITIES } from '../../support/database';
import type { TestUser } from '../../support/server';

/** A valid form for a published clay court in Lisbon. */
export const anyCourt = (changes: Partial<CourtForm> = {}): CourtForm => ({
  name: `Court ${randomUUID().slice(0, 8)}`,
  about: '',
  sports: ['tennis'],
  surfaces: ['clay'],
  isCovered: false,
  isLit: false,
  photoIds: [],
  cityId: CITIES.lisbon,
  pin: { lat: 38.72, lng: -9.14 },
  address: 'Rua do Ouro 1',
  contact: { phone: '', email: 'desk@example.org' },
  hours: [],
  price: null,
  offer: null,
  isPartner: false,
  isPublished: true,
  ...changes,
});

/** Lists a court, and returns what a call about it takes. */
export async function addCourt(manager: TestUser, changes?: Partial<CourtForm>) {
  const body = anyCourt(changes);
  const params = await manager.call(courtsApi.create, { body });
  return { id: params.id, params, body };
}

export const plainPicture = (background = 'teal', width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background } });

export async function uploadPhoto(user: TestUser, picture?: Buffer) {
  const base64 = (picture ?? (await plainPicture().jpeg().toBuffer())).toString('base64');
  return (await user.call(courtsApi.uploadPhoto, { body: { base64 } })).id;
}

type Listed = { params: { id: string } };

export function rate(user: TestUser, { params }: Listed, stars: number, text = '') {
  return user.call(reviewsApi.write, { params, body: { stars, text } });
}

/** Every page of them. */
export async function reviewsOf(user: TestUser, court: Listed, cursor?: string): Promise<Review[]> {
  const { items, next } = await user.call(reviewsApi.list, {
    params: court.params,
    query: { cursor },
  });
  return next ? [...items, ...(await reviewsOf(user, court, next))] : items;
}
