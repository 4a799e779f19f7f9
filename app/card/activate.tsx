import { PinUpdateFlow } from '@/components/card/PinUpdateFlow';

export default function ActivateRoute() {
  return <PinUpdateFlow kind="activate" />;
}
