import { registerRootComponent } from 'expo';
import { App } from './App';
import type { Services } from './ports/services';

export function registerApp(services: Services): void {
  registerRootComponent(() => <App services={services} />);
}
