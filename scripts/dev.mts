import concurrently from 'concurrently';

import { createDevEnvironment } from './devEnvironment';

const isLive = process.argv.includes('--live');
const environment = createDevEnvironment(8000);

console.info(
  [
    `Preview          ${environment.previewUrl}`,
    `API              ${environment.apiUrl} (reference at /docs)`,
    `Metro (phone)    ${environment.metroUrl}`,
    isLive
      ? 'The data comes from the real providers.'
      : `Fake providers   ${environment.fakeProviderUrl}\nThe data is sample data, not real weather.`,
    'Press Ctrl-C to stop.\n',
  ].join('\n'),
);

// The API listens on every interface, so that a phone on the same network can reach it.
const apiCommand = `${environment.apiCommand} --host 0.0.0.0${isLive ? ' --live' : ''}`;

concurrently(
  [
    { name: 'api', command: apiCommand },
    { name: 'metro', command: environment.metroCommand, env: environment.expoEnv },
    { name: 'preview', command: environment.previewCommand, env: environment.expoEnv },
  ],
  { killOthersOn: ['failure', 'success'], killSignal: 'SIGINT' },
).result.catch(() => {
  process.exitCode = 1;
});
