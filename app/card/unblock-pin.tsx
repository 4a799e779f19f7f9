import { PinUpdateFlow } from '@/components/card/PinUpdateFlow';

export default function UnblockPinRoute() {
  return <PinUpdateFlow kind="unblockPin" />;
}
