import { renderPublicPage } from '@server/http/publicPage';
import { createServer, type Server } from 'node:http';
import type { Inbox } from './inbox';

/** Lists what the inbox caught, newest first. */
export function serveInboxPage({ messages }: Inbox, port: number): Server {
  return createServer((_, response) => {
    response.writeHead(200, { 'content-type': 'text/html; charset=utf-8', refresh: '5' });
    response.end(
      renderPublicPage({
        title: 'Inbox',
        description: 'Mail and text messages from the dev server.',
        css: '.card p{white-space:pre-wrap;margin-bottom:0}',
        content: messages.toReversed().map(({ to, subject, text }, index) => (
          <div key={index} className="card">
            <b>{subject}</b> to {to}
            <p>{text}</p>
          </div>
        )),
      }),
    );
  }).listen(port, '127.0.0.1');
}
