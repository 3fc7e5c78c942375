import {existsSync} from 'node:fs';
import concurrently from 'concurrently';
import {readAddresses} from './tooling/addresses';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

const {apiAddress, deviceHost, metroPort} = readAddresses();

// A command that exits leaves the others running: the sample accounts need no API.
const {result} = concurrently(
  [
    {
      name: 'api',
      command: 'go -C server run ./dev',
      env: {HTTP_ADDRESS: apiAddress},
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${deviceHost} --port ${metroPort}`,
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
