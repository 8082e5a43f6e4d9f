import type { Context } from '@server/context';
import type { Cast } from './cast';

export async function addDemoChat(_ctx: Context, _cast: Cast): Promise<void> {}
