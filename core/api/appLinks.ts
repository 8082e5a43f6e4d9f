/** What iOS and Android fetch before they let the app open this server's links. */
import { z } from 'zod';
import { endpoint } from './endpoint';
import { appText } from './texts';

export const appLinksApi = {
  apple: endpoint({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: 'The iOS app that opens this server’s links',
    access: 'public',
    topics: [],
    reply: z.object({
      applinks: z.object({
        details: z.array(
          z.object({
            appIDs: z.array(appText),
            components: z.array(z.object({ '/': appText })),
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
    topics: [],
    reply: z.array(
      z.object({
        relation: z.array(appText),
        target: z.object({
          namespace: appText,
          package_name: appText,
          sha256_cert_fingerprints: z.array(appText),
        }),
      }),
    ),
  }),
};
