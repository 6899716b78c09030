import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { addPrintEndpoint } from './printEndpoint';

/** Serves the output of `npm run build:dev` with the print endpoint, on the loopback address. */
export function startBuildServer(port: number): Server {
  const handleRequest = addPrintEndpoint(sirv(path.join(__dirname, '../dist'), { etag: true }));
  const server = createServer((request, response) =>
    handleRequest(request, response, () => response.writeHead(404).end()),
  );
  return server.listen(port, 'localhost');
}
