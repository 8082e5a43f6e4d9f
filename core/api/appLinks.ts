/** What iOS and Android fetch before they let the app open this server's links. */
import { z } from 'zod';
import { endpoint } from './endpoint';

export const appLinksApi = {
  apple: endpoint({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: 'The iOS app that opens this server’s links',
    access: 'public',
    reply: z.object({
      applinks: z.object({
        details: z.array(
          z.object({
            appIDs: z.array(z.string()),
            components: z.array(z.object({ '/': z.string() })),
          }),
        ),
      }),
    }),
  }),
  android: endpoint({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: 'The Android app that opens this server’s links',
    access: 'public',
    reply: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.string(),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      }),
    ),
  }),
};
