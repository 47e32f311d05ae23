import { concurrently } from 'concurrently';

// Quitting Expo stops the server, but a server that fails to start leaves the app
// running. The CLI of concurrently cannot express this condition.
const { result } = concurrently(['npm:dev:server', 'npm:dev:app'], {
  raw: true,
  killOthersOn: 'success',
  successCondition: 'command-dev:app',
});

result.catch(() => {
  process.exitCode = 1;
});
