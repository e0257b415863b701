import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/services/create-device-services';
import { SwitchbackApp } from '@/SwitchbackApp';

const services = createDeviceServices();

registerRootComponent(() => <SwitchbackApp services={services} />);
