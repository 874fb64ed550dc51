import type { Router } from '../../http/router.ts';
import type { Dependencies } from '../../dependencies.ts';
import { renderPages } from './pages.ts';

export function servePages(
  { app }: Router,
  { settings: { OPERATOR_NAME, OPERATOR_EMAIL } }: Dependencies,
): void {
  const operator = {
    name: OPERATOR_NAME ?? 'the publisher named on its store page',
    email: OPERATOR_EMAIL ?? 'the support address on its store page',
  };
  for (const [path, html] of renderPages(operator)) {
    app.get(path, (_request, reply) => reply.type('text/html; charset=utf-8').send(html));
  }
}
