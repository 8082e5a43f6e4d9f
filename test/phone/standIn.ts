/** A server in memory. It holds no rules: it repeats recorded answers, each checked against its contract. */
import type { Endpoint } from '@core/api/endpoint';
import { errorSchema, notFound, Refusal, STATUS_BY_CODE } from '@core/api/errors';
import { jest } from '@jest/globals';
import axios, { AxiosError } from 'axios';
import { readdirSync, readFileSync } from 'node:fs';

export const RECORDING = JSON.parse(readFileSync('.cache/answers.json', 'utf8'));

// Fixed paths first, as the real router tries them.
const CONTRACTS: Endpoint[] = readdirSync('core/api', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.ts') && !file.includes('.test.'))
  .flatMap((file) => Object.entries(jest.requireActual(`../../core/api/${file}`)))
  .flatMap(([name, api]) => (name.endsWith('Api') ? Object.values(api) : []))
  .sort((a, b) => a.path.split(':').length - b.path.split(':').length);

const contractFor = (method: string, url: string) =>
  CONTRACTS.find(
    (contract) =>
      contract.method === method.toUpperCase() &&
      new RegExp(`^${contract.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`).test(url),
  )!;

const asAnswer = (reply: unknown) =>
  reply instanceof Refusal
    ? { status: STATUS_BY_CODE[reply.code], data: reply.toJSON() }
    : { status: 200, data: reply };

/** Takes the app's requests from here on, and answers them as the server did for this demo login. */
export function startStandIn(login: string) {
  const { answers } = RECORDING[login];
  const given = new Map<Endpoint, unknown>();
  const standIn = {
    account: answers['/api/me'].data,
    isReachable: true,
    requests: [] as { contract: Endpoint; body: unknown; authorization: unknown }[],
    recorded: (contract: Endpoint) => answers[contract.path].data,
    /** Sets a route's reply, or its refusal. */
    answer: (contract: Endpoint, reply: unknown) => void given.set(contract, reply),
  };

  axios.defaults.adapter = async (config) => {
    if (!standIn.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const contract = contractFor(config.method!, config.url!);
    const { data: body, headers } = config;
    standIn.requests.push({
      contract,
      body: body && JSON.parse(body),
      authorization: headers.Authorization,
    });
    const recorded = contract.method === 'GET' && !given.has(contract) && answers[contract.path];
    const { status, data } = recorded || asAnswer(given.get(contract) ?? notFound('route'));
    const schema = status === 200 ? contract.reply! : errorSchema;
    const response = { status, statusText: '', data: schema.parse(data), headers: {}, config };
    if (status !== 200) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  };
  return standIn;
}
