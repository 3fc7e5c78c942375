import {existsSync} from 'node:fs';
import concurrently from 'concurrently';
import {LOOPBACK_HOST} from './tooling/addresses';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

// With DEV_HOST, Metro listens on every interface, as the API does.
const metroHost = process.env.DEV_HOST ? '0.0.0.0' : LOOPBACK_HOST;

// A command that exits leaves the others running: the sample accounts need no API.
const {result} = concurrently(
  [
    {
      name: 'api',
      command: 'go -C server run ./dev',
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${metroHost}`,
    },
    {
      name: 'preview',
      command: 'vite serve dev',
      // Vite warns about a package without `"type": "module"`, which Metro's and Babel's configuration rule out.
      env: {VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true'},
    },
  ],
  {prefix: 'name', prefixColors: ['blue', 'magenta', 'green']},
);

result.catch(() => {
  process.exitCode = 1;
});
