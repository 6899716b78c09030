import { startBuildServer } from './buildServer';

const port = Number(process.argv[2] ?? 8080);

void startBuildServer(port).then(({ url }) => console.log(`Serving dev/dist on ${url}`));
