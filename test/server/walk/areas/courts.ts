import { courtClaimsApi } from '@core/api/courtClaims';
import { courtsApi } from '@core/api/courts';
import { reviewsApi } from '@core/api/reviews';
import { CITIES } from '../../../support/database';
import { addCourt, anyCourt, plainPicture, uploadPhoto } from '../../courts/anyCourt';
import type { AreaWalk } from '../world';

const everyone = { access: 'active', adult: 200, youth: 200 } as const;
const unseen = { access: 'active', adult: 404, youth: 404 } as const;
const adults = { access: 'adult', adult: 200, youth: 403 } as const;
const report = { reason: 'spam' };
const rating = { stars: 4, text: '' };

export const walk: AreaWalk = async ({ owner, partner, child, operator }) => {
  const open = await addCourt(owner, { photoIds: [await uploadPhoto(owner)] });
  const hidden = await addCourt(owner, {
    photoIds: [await uploadPhoto(owner)],
    isPublished: false,
  });
  const { params } = open;
  await partner.call(reviewsApi.write, { params, body: rating });
  await child.call(reviewsApi.write, { params, body: rating });
  const [review] = (await owner.call(reviewsApi.list, { params, query: {} })).items;
  const base64 = (await plainPicture().png().toBuffer()).toString('base64');
  const park = await owner.call(courtsApi.addPublic, { body: anyCourt() });
  const details = { details: 'Call the desk' };
  await partner.call(courtClaimsApi.send, { params: park, body: details });
  const [claim] = (await operator.call(courtClaimsApi.queue)).items;
  const { send: sendClaim, ...forOperators } = courtClaimsApi;

  const aboutOneCourt = (
    { params, body }: typeof open,
    answer: typeof everyone | typeof unseen,
  ) => [
    { route: courtsApi.get, input: { params }, ...answer },
    { route: courtsApi.forecast, input: { params }, ...answer },
    { route: courtsApi.report, input: { params, body: report }, ...answer },
    { route: reviewsApi.write, input: { params, body: rating }, ...answer },
    { route: reviewsApi.withdraw, input: { params }, ...answer },
    { route: reviewsApi.list, input: { params }, ...adults, adult: answer.adult },
    { route: courtsApi.publicPage, input: { params }, ...answer, access: 'public' as const },
    {
      route: courtsApi.photo,
      input: { params: { id: body.photoIds[0] } },
      ...answer,
      access: 'public' as const,
    },
  ];

  return [
    { route: courtsApi.list, ...everyone },
    { route: courtsApi.pins, ...everyone },
    { route: courtsApi.landmarks, input: { query: { cityId: CITIES.lisbon } }, ...everyone },
    { route: courtsApi.mine, ...adults },
    { route: courtsApi.lookalikes, input: { query: open.body.pin }, ...adults },
    { route: courtsApi.create, input: () => ({ body: anyCourt() }), ...adults },
    { route: courtsApi.uploadPhoto, input: { body: { base64 } }, ...adults },
    { route: courtsApi.update, input: open, ...adults, adult: 403 },
    { route: courtsApi.update, input: hidden, ...adults, adult: 404 },
    { route: courtsApi.addPublic, input: () => ({ body: anyCourt() }), ...adults },
    { route: courtsApi.correctPublic, input: { ...open, params: park }, ...adults, adult: 403 },
    { route: courtsApi.namePlace, input: { body: { name: 'The school yard' } }, ...everyone },
    { route: sendClaim, input: { params, body: details }, ...adults, adult: 409 },
    { route: sendClaim, input: { ...hidden, body: details }, ...adults, adult: 404 },
    ...Object.values(forOperators).map((route) => ({
      route,
      input: { params: { id: claim.id }, body: route.body && { note: 'Mine' } },
      ...unseen,
      access: 'operator' as const,
    })),
    ...aboutOneCourt(open, everyone),
    ...aboutOneCourt(hidden, unseen),
    {
      route: reviewsApi.reply,
      input: { params: review, body: { reply: 'No' } },
      ...adults,
      adult: 403,
    },
    { route: reviewsApi.report, input: { params: review, body: report }, ...adults },
  ];
};
