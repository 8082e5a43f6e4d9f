import { courtClaimsApi } from '@core/api/courtClaims';
import { courtsApi } from '@core/api/courts';
import { reviewsApi } from '@core/api/reviews';
import { addCourt, anyCourt, rate, reviewsOf, uploadPhoto } from '../../courts/anyCourt';
import { at, REPORT, type Writes } from '../repeater';

export const courts: Writes = async ({ adult, operator }) => {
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

  await ana.call(courtsApi.namePlace, { body: { name: 'My garden' } });
  const park = await ana.call(courtsApi.addPublic, { body: anyCourt() });
  await ana.call(courtsApi.correctPublic, at(park, anyCourt()));
  for (const decide of [courtClaimsApi.decline, courtClaimsApi.approve]) {
    await manager.call(courtClaimsApi.send, at(park, { details: 'Call the desk' }));
    const [claim] = (await operator.call(courtClaimsApi.queue)).items;
    await operator.call(decide, at(claim, { note: 'Called' }));
  }
};
