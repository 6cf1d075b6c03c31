import type { Inbox, Mail } from '@fernhour/server/test/inbox';
import escapeHtml from 'escape-html';
import type { FastifyPluginAsync } from 'fastify';

export const INBOX_PATH = '/dev/inbox';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
  article { border: 1px solid #8885; border-radius: 16px; padding: 1rem 1.25rem; margin: 1rem 0 }
  h2 { margin: 0; font-size: 1.25rem }
  p { margin: .5rem 0 0; white-space: pre-wrap }`;

const card = ({ to, subject, text, receivedAt }: Mail) => `
  <article>
    <small>To ${escapeHtml(to)} at ${receivedAt.toLocaleTimeString()}</small>
    <h2>${escapeHtml(subject)}</h2>
    <p>${escapeHtml(text.trim())}</p>
  </article>`;

const page = (messages: Mail[]) => `<!doctype html>
  <html lang="en">
  <meta name="viewport" content="width=device-width">
  <link rel="icon" href="data:,">
  <title>Fernhour dev inbox</title>
  <style>${STYLE}</style>
  <script>document.onvisibilitychange = () => document.hidden || location.reload()</script>
  <h1>Dev inbox</h1>
  <p>All mail that this server has sent, newest first. <a href="">Check for more</a></p>
  ${messages.map(card).join('') || '<article>No mail yet. Ask for a code in the app.</article>'}`;

/** The inbox as a page, and as JSON for scripts. Its codes open every account, so not to the LAN. */
export const inboxPage: FastifyPluginAsync<{ inbox: Inbox }> = async (app, { inbox }) => {
  const latest = () => inbox.messages.slice(-100).reverse();
  app.addHook('onRequest', async ({ socket }, reply) => {
    if (socket.remoteAddress === socket.localAddress) return;
    return reply.code(403).send('Open the inbox on the computer that runs the server.');
  });
  app.get(INBOX_PATH, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(page(latest())),
  );
  app.get(`${INBOX_PATH}.json`, latest);
};
