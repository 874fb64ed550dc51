import { listPrograms, routes } from '@rung/contract';
import type { Router } from '../../http/router.ts';

export function serveCatalogue(router: Router): void {
  const programs = listPrograms();
  router.signedIn(routes.listPrograms, () => programs);
}
