import { registerRootComponent } from 'expo';

import { App } from '@/components/app/App';

import { loadSystemFontStandIn, showPhoneFrame } from './browser/phoneFrame';
import { createDevServices } from './createDevServices';
import { parseScenario } from './scenario';

async function startPreview(): Promise<void> {
  const scenario = parseScenario(location.search);
  if (scenario.frame !== 'none' && showPhoneFrame()) return;

  await loadSystemFontStandIn();
  const services = await createDevServices(scenario);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
