/** Asks every reading route about everything that exists, and collects what else reaches a user. */
import { privacyApi } from '@core/api/privacy';
import { calendarApi } from '@core/api/schedule';
import {
  choicesFor,
  CONTRACTS,
  everyId,
  inputsFor,
  isOptional,
  knownValues,
} from '../../support/everyRead';
import type { TestServer, TestUser } from '../../support/server';

/** Where a request is answered, each choice of each optional field is tried too. */
async function readRoute(user: TestUser, contract, known) {
  const options = Object.entries<any>(contract.query?.shape ?? {})
    .filter(([, field]) => isOptional(field))
    .flatMap(([name, field]) => choicesFor(name, field, known));
  let read = '';
  for (const { params, query } of inputsFor(contract, known)) {
    const answer = await user.send(contract, { params, query });
    read += await answer.text();
    for (const option of answer.ok ? options : [])
      read += await (await user.send(contract, { params, query: { ...query, ...option } })).text();
  }
  // A calendar folds its long lines.
  return read.replaceAll('\r\n ', '').replaceAll('\r\n\t', '');
}

export async function sendWaitingMail(server: TestServer) {
  server.clock.advance({ minutes: 20 });
  await server.sweep();
  await server.jobsDone();
}

/** By route, with "mail" for the inbox. */
export async function readEverything(server: TestServer, user: TestUser) {
  await user.send(calendarApi.replaceAddress);
  const known = await knownValues(server, user, await everyId(server));
  const read: Record<string, string> = {
    mail: JSON.stringify(server.inbox.messages.filter(({ to }) => to === user.email)),
    download: await (await user.send(privacyApi.exportData)).text(),
  };
  for (const contract of CONTRACTS.filter(
    ({ method, access }) => method === 'GET' && access !== 'operator',
  )) {
    read[contract.path] = await readRoute(user, contract, known);
  }
  return read;
}
