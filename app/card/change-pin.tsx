import { PinUpdateFlow } from '@/components/card/PinUpdateFlow';

export default function ChangePinRoute() {
  return <PinUpdateFlow kind="changePin" />;
}
