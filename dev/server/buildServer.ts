import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { addPrintEndpoint } from './printEndpoint';

/** Serves the output of `npm run build:dev` with the print endpoint. Port 0 picks a free port. */
export async function startBuildServer(port = 0) {
  const handleRequest = addPrintEndpoint(sirv(path.join(__dirname, '../dist'), { etag: true }));
  const server = createServer((request, response) =>
    handleRequest(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(port, 'localhost'), 'listening');
  return { server, url: `http://localhost:${(server.address() as AddressInfo).port}` };
}
