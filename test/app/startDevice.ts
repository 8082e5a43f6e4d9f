import { openSession } from '@server/accounts/sessions';
import { vi } from 'vitest';
import type { AppParts } from '@/services/parts';
import type { TestServer } from '../support/server';

/** The app's own services on a device of their own, talking to the real server. */
export async function startDevice(
  server: TestServer,
  parts: Partial<AppParts> = {},
  saved = new Map<string, string>(),
) {
  vi.resetModules();
  vi.doMock('@/services/storage/deviceStorage', () => ({
    deviceStorage: {
      getItem: async (key: string) => saved.get(key) ?? null,
      setItem: async (key: string, value: string) => void saved.set(key, value),
      removeItem: async (key: string) => void saved.delete(key),
    },
  }));
  vi.doMock('@/services/storage/tokenVault', () => import('@/services/storage/tokenVault.web'));
  vi.doMock('@/services/device/buildConfig', () => ({ buildConfig: {} }));
  vi.doMock('@/services/crashes/crashReports', () => ({ reportCrash: vi.fn() }));
  vi.doMock('expo-crypto', () => import('node:crypto'));

  (await import('@/services/parts')).handInParts({ apiUrl: server.url, ...parts } as AppParts);
  const { beginSession, signOut } = await import('@/services/accounts/session');
  const { usePrompts } = await import('@/stores/prompts');
  const { usePurchases, purchasesRestored } = await import('@/stores/purchases');
  await purchasesRestored;
  return {
    ...(await import('@/services/billing/purchases')),
    ...(await import('@/services/health/sync')),
    signOut,
    async signIn({ id }: { id: string }) {
      const token = await server.act((ctx) => openSession(ctx, id));
      await beginSession({ account: { id }, token } as Parameters<typeof beginSession>[0]);
    },
    purchases: () => usePurchases.getState(),
    lastToast: () => usePrompts.getState().toast?.text,
    restart: () => startDevice(server, parts, saved),
  };
}
