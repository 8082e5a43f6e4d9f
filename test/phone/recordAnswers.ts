/** Asks the real server everything, as each demo login, and saves its answers for the stand-in. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import {
  addressFor,
  loginFor,
  READS,
  requestOf,
  SCREEN_PATTERNS,
  signInToDemo,
  type Login,
} from '../support/demoTour';
import { startTestServer, type TestServer } from '../support/server';

async function recordLogin(server: TestServer, login: Login) {
  const { id, token } = await server.act((ctx) => signInToDemo(ctx, login));
  const answers = {};
  for (const contract of READS.filter(({ reply }) => reply)) {
    const url = await server.act((ctx) => requestOf(ctx, contract, id));
    if (!url) continue;
    const response = await fetch(server.url + url, {
      headers: { authorization: `Bearer ${token}` },
    });
    answers[contract.path] = { status: response.status, data: await response.json() };
  }
  const screens = {};
  for (const pattern of SCREEN_PATTERNS.filter((each) => loginFor(each) === login)) {
    screens[pattern] = await server.act((ctx) => addressFor(ctx, pattern, id));
  }
  return { answers, screens };
}

async function main() {
  const server = await startTestServer();
  try {
    await server.loadDemoCity();
    const recording = {};
    for (const login of Object.keys(DEMO_LOGINS))
      recording[login] = await recordLogin(server, login);
    mkdirSync('.cache', { recursive: true });
    writeFileSync('.cache/answers.json', JSON.stringify(recording));
  } finally {
    await server.stop();
  }
}

void main();
