import { renderPages } from '@rung/api/src/features/pages/pages.ts';
import cors from 'cors';
import express, { type Express } from 'express';
import type { StandIn } from './standIn';

/** Above every route's own limit, so that it is the stand-in that refuses, in the API's words. */
const PARSER_LIMIT = '64mb';

export function serveOverHttp(standIn: StandIn): Express {
  const app = express();
  for (const [path, html] of renderPages({ name: 'a developer', email: 'hello@rung.test' })) {
    app.get(path, (_request, response) => response.send(html));
  }
  return app
    .use(cors(), express.json({ limit: PARSER_LIMIT }))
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
