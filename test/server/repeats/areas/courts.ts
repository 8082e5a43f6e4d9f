import { courtsApi } from '@core/api/courts';
import { reviewsApi } from '@core/api/reviews';
import { addCourt, rate, reviewsOf, uploadPhoto } from '../../courts/anyCourt';
import { at, REPORT, type Writes } from '../repeater';

export const courts: Writes = async ({ adult }) => {
  const [manager, ana] = [await adult(), await adult()];
  const court = await addCourt(manager);
  const photoIds = [await uploadPhoto(manager)];
  await manager.call(courtsApi.update, at(court, { ...court.body, photoIds }));
  await rate(ana, court, 2, 'Bumpy');
  const [review] = await reviewsOf(manager, court);
  await manager.call(reviewsApi.reply, at(review, { reply: 'Rolled since' }));
  await manager.call(reviewsApi.report, at(review, REPORT));
  await ana.call(reviewsApi.withdraw, at(court));
  await ana.call(courtsApi.report, at(court, REPORT));
};
