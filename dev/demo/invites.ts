import type { Context } from '@server/context';
import type { Cast } from './cast';

export async function addDemoInvites(_ctx: Context, _cast: Cast): Promise<void> {}
