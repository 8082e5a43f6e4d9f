import { mailAnswerApi } from '@core/api/games';
import { daysAfter } from '@core/time';
import { signSeat } from '@server/notices/answerLink';
import {
  addGuest,
  editGame,
  handOver,
  judge,
  markOut,
  removeGuest,
  removePlayer,
  removeRegular,
  setWeek,
  weeklyGame,
} from '../../../support/games';
import { join, seenBy, withdraw } from '../../../support/invites';
import type { Writes } from '../repeater';

export const weeklyGames: Writes = async ({ server, adult, twice }) => {
  const [host, heir, leaver, joiner] = [await adult(), await adult(), await adult(), await adult()];
  const date = await weeklyGame(host, [heir, leaver]);
  await editGame(host, date, { places: 8 });
  await addGuest(host, date, 'Zé');
  await removeGuest(host, date, (await seenBy(host, date)).opening!.guests[0]);
  await join(joiner, date);
  await judge(host, date, joiner, 'accepted');
  await removePlayer(host, date, joiner);
  await markOut(host, date, leaver);
  await setWeek(host, date, daysAfter(date.opening!.weekly!.day, 14), true);
  await removeRegular(leaver, date, leaver);
  const params = await server.act((ctx) => signSeat(ctx, { id: date.id, playerId: heir.id }));
  const query = { answer: 'accepted', version: date.version };
  await twice(server.nobody, mailAnswerApi.answer, { params, query });
  await handOver(host, date, heir);
  await withdraw(heir, date);
};
