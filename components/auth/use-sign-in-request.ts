import {useRef, useState} from 'react';
import {getSignInFailure, type SignInFailure} from './sign-in-failure';

interface SignInRequest {
  isPending: boolean;
  failure: SignInFailure | null;
  setFailure: (failure: SignInFailure | null) => void;
  /** Runs `request` unless one is running, and resolves with its failure, if any. */
  runRequest: (request: () => Promise<void>) => Promise<SignInFailure | null>;
}

export function useSignInRequest(): SignInRequest {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  // A ref, because the code field reports a pasted code twice before the next render.
  const isPendingRef = useRef(false);

  async function runRequest(
    request: () => Promise<void>,
  ): Promise<SignInFailure | null> {
    if (isPendingRef.current) {
      return null;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(null);
    const requestFailure = await request().then(() => null, getSignInFailure);
    isPendingRef.current = false;
    setIsPending(false);
    setFailure(requestFailure);
    return requestFailure;
  }

  return {isPending, failure, setFailure, runRequest};
}
