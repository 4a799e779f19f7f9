import { registerRootComponent } from 'expo';

import { RootProvider } from '@/providers/RootProvider';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createDeviceServices();

function App() {
  return <RootProvider services={services} />;
}

registerRootComponent(App);
