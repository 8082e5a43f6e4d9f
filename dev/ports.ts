import getPort from 'get-port';
import { z } from 'zod';

const port = z.coerce.number().int().min(1).max(65535);

async function freePort(variable: string, usual: number): Promise<number> {
  const wanted = port.safeParse(process.env[variable] || usual).data;
  if (!wanted) throw new Error(`${variable} must be a port, from 1 to 65535.`);
  if ((await getPort({ port: wanted })) !== wanted)
    throw new Error(`Port ${wanted} is taken. Set ${variable} to another.`);
  return wanted;
}

export async function readPorts(): Promise<Record<'api' | 'inbox' | 'app', number>> {
  return {
    api: await freePort('PORT', 4000),
    inbox: await freePort('INBOX_PORT', 4001),
    app: await freePort('APP_PORT', 8081),
  };
}
