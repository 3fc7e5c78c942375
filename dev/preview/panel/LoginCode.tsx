import axios from 'axios';
import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {isSampleEmail} from '../../demo/sample-accounts';
import type {FakeServer, FakeServices} from '../../fakes';
import {MAILBOX_PATH} from '../routes';
import {usePolledValue} from './use-polled-value';

/** Shows the code of the sign-in that is in progress in the app. */
export function LoginCode({services}: {services: FakeServices}): ReactNode {
  const {httpClient, server} = services;
  const [email, setEmail] = useState<string | null>(null);
  const code = usePolledValue(
    useCallback(
      () => (email ? readLoginCode(server, email) : null),
      [email, server],
    ),
  );

  useEffect(() => {
    const interceptorId = httpClient.interceptors.response.use(response => {
      const {url, data} = response.config;
      if (url?.startsWith('/auth/')) {
        setEmail(url === '/auth/request' ? JSON.parse(data).email : null);
      }
      return response;
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, [httpClient]);

  if (!code) {
    return <p>Appears here after the app requests one.</p>;
  }
  return (
    <p>
      <strong className="login-code">{code}</strong> {email}
    </p>
  );
}

async function readLoginCode(
  server: FakeServer,
  email: string,
): Promise<string | null> {
  if (isSampleEmail(email)) {
    return server.getLoginCode(email);
  }
  const response = await axios.get<{code?: string}>(
    `${MAILBOX_PATH}/login-code`,
    {
      params: {email},
      // The mailbox answers 404 until the message arrives.
      validateStatus: null,
    },
  );
  return response.data.code ?? null;
}
