import { registerRootComponent } from 'expo';

import { App } from '@/components/app/App';
import { createIosServices } from '@/services/ios/createIosServices';

const services = createIosServices();

registerRootComponent(() => <App services={services} />);
