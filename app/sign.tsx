import { Redirect } from 'expo-router';
import { useState } from 'react';

import { SigningFlow } from '@/components/signing/SigningFlow';
import { useSigningRequest } from '@/providers/SigningRequestProvider';

export default function SignRoute() {
  // A later request opens a route of its own, while this one may still be in its exit transition.
  const [request] = useState(useSigningRequest().request);
  return request ? <SigningFlow {...request} /> : <Redirect href="/" />;
}
