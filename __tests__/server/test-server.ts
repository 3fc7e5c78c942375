import {execFile, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {resolve} from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout} from 'node:timers/promises';
import {promisify} from 'node:util';
import {createFakeServices} from '../../dev/fakes';
import type {ApiSchemas} from '../../models/records';
import {requestLoginCode, verifyLoginCode} from '../../services/auth-api';
import {createHttpClient} from '../../services/http-client';
import {SyncDevice} from '../support/sync-device';

const SERVER_DIRECTORY = resolve(__dirname, '../../server');
const READY_LINE = /^ready api=(\S+) mailbox=(\S+) pid=(\d+) database=(\S+)/;
const MAILBOX_POLL_INTERVAL_MS = 20;

const runCommand = promisify(execFile);

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the Go server on free ports, with a database of its own. */
export async function startTestServer() {
  const serverProcess = spawn('go', ['run', './dev', '-ephemeral'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HTTP_ADDRESS: '127.0.0.1:0',
      DEV_MAILBOX_ADDRESS: '127.0.0.1:0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  const [firstOutput] = await Promise.race([
    once(createInterface(serverProcess.stdout), 'line'),
    exit,
  ]);
  const [, apiUrl, mailboxUrl, pid, databaseUrl] =
    READY_LINE.exec(firstOutput) ?? [];
  if (!apiUrl || !databaseUrl) {
    throw new Error(`The server did not start: ${firstOutput}`);
  }

  function createServerClient() {
    const httpClient = createHttpClient(apiUrl!);
    // Node has no XMLHttpRequest.
    httpClient.defaults.adapter = 'fetch';
    return httpClient;
  }

  async function waitForLoginCode(email: string): Promise<string> {
    for (;;) {
      const response = await fetch(`${mailboxUrl}/login-code?email=${email}`);
      if (response.ok) {
        return (await response.json()).code;
      }
      await setTimeout(MAILBOX_POLL_INTERVAL_MS);
    }
  }

  return {
    /** Signs in to a new account. */
    async createSession() {
      const httpClient = createServerClient();
      const email = `${randomUUID()}@example.com`;
      await requestLoginCode(httpClient, {email});
      return verifyLoginCode(httpClient, {
        email,
        code: await waitForLoginCode(email),
      });
    },

    /** The device's event socket never opens, so it syncs only when the test says. */
    async launchDevice(session: ApiSchemas['Session']) {
      const device = await SyncDevice.launchApp({
        ...createFakeServices(),
        httpClient: createServerClient(),
        eventSocket: {openSocket: () => () => undefined},
      });
      await device.sessionManager.signIn(session);
      return device;
    },

    async dumpDatabase() {
      const {stdout} = await runCommand('pg_dump', ['--clean', databaseUrl]);
      return stdout;
    },

    /** Restores `dump` and starts a new sync epoch, as an operator does. */
    async restoreDatabase(dump: string) {
      const restore = runCommand('psql', [
        '--quiet',
        '--set=ON_ERROR_STOP=1',
        databaseUrl,
      ]);
      restore.child.stdin!.end(dump);
      await restore;
      await runCommand('go', ['run', './cmd/hullkeep', 'start-sync-epoch'], {
        cwd: SERVER_DIRECTORY,
        env: {...process.env, DATABASE_URL: databaseUrl},
      });
    },

    async stopProcess() {
      // `go run` does not forward the signal.
      process.kill(Number(pid), 'SIGTERM');
      await exit;
    },
  };
}
