import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { printHtmlToPdf } from './pdfPrinter';
import { PRINT_ENDPOINT_PATH } from './printEndpointPath';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function isLocalSameOriginPost({ method, socket, headers }: IncomingMessage): boolean {
  return (
    method === 'POST' &&
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(headers.host ?? '') &&
    headers.origin === `http://${headers.host}`
  );
}

async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (!isLocalSameOriginPost(request)) {
    response.writeHead(403).end('Expected a same-origin POST from the loopback address');
    return;
  }
  try {
    const pdf = await printHtmlToPdf(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error(error);
    response.writeHead(500).end(String(error));
  }
}

export function addPrintEndpoint(metroMiddleware: Middleware): Middleware {
  return (request, response, next) =>
    request.url === PRINT_ENDPOINT_PATH
      ? handlePrintRequest(request, response)
      : metroMiddleware(request, response, next);
}
