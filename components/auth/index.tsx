import type {ReactElement} from 'react';
import {BrandScreen} from '../common/screen/BrandScreen';

export function SignInFlow(_props: {
  expiredEmail?: string;
  wasAccountDeleted?: boolean;
}): ReactElement {
  return <BrandScreen />;
}
