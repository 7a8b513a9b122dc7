import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './processes';

const MAX_MESSAGE_COUNT = 100;

async function parseMessage(stream, envelope) {
  const { messageId, subject, text = '' } = await simpleParser(stream);
  return {
    id: messageId,
    to: envelope.rcptTo[0].address,
    subject,
    text,
    code: text.match(/ is (\d{6})$/m)?.[1] ?? null,
    receivedAt: Date.now(),
  };
}

/**
 * Starts an SMTP server that keeps mail in memory and forwards none.
 * `GET {url}/messages` returns `[{id, to, subject, text, code, receivedAt}]`,
 * newest first.
 */
export async function startMailbox(httpPort = 0) {
  let messages = [];

  const httpServer = createServer((request, response) => {
    if (request.url === '/messages') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(messages));
    } else {
      response.writeHead(404).end();
    }
  });
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      parseMessage(stream, envelope).then(message => {
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  await once(httpServer.listen(Number(httpPort), LOOPBACK_HOST), 'listening');
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  smtpServer.on('error', error => console.error(`mailbox: ${error.message}`));

  return {
    url: `http://${LOOPBACK_HOST}:${httpServer.address().port}`,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpServer.server.address().port}`,
    listMessages: () => messages,
    stop() {
      httpServer.close();
      smtpServer.close();
    },
  };
}
