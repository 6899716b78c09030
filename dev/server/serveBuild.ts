import { startBuildServer } from './buildServer';

const port = Number(process.argv[2] ?? 8080);
startBuildServer(port).on('listening', () =>
  console.log(`Serving dev/dist on http://localhost:${port}`),
);
