import { renderPages } from '@rung/api/src/features/pages/pages.ts';
import { MAX_BODY_BYTES } from '@rung/contract';
import cors from 'cors';
import express, { type Express } from 'express';
import type { StandIn } from './standIn';

export function serveOverHttp(standIn: StandIn): Express {
  const app = express();
  for (const [path, html] of renderPages({ name: 'a developer', email: 'hello@rung.test' })) {
    app.get(path, (_request, response) => response.send(html));
  }
  return app
    .use(cors(), express.json({ limit: MAX_BODY_BYTES }))
    .use(async ({ method, path, headers, body, query }, response) => {
      const answer = await standIn({
        method,
        path,
        authorization: headers.authorization,
        input: body ?? query,
      });
      response.status(answer.status).json(answer.body);
    });
}
