import { ApiError } from '@rung/contract';

const MAX_DEPTH = 12;
/** Over twice as many as any request has. */
const MAX_FIELD_NAMES = 200;

/** A bracket, or a string and the colon that makes it a name. One that is never closed matches too. */
const TOKEN = /[[\]{}]|"(?:[^"\\]+|\\.)*(?:"\s*:?)?/gs;

/**
 * `JSON.parse` holds the process ten times as long when a text is deeply nested, or its fields all
 * have different names. This finds either without parsing.
 */
export function findShapeError(json: string): ApiError | null {
  const names = new Set<string>();
  let depth = 0;
  for (const [token] of json.matchAll(TOKEN)) {
    if (token === '{' || token === '[') depth += 1;
    else if (token === '}' || token === ']') depth -= 1;
    else if (token.endsWith(':')) names.add(token);

    if (depth > MAX_DEPTH) {
      return new ApiError(400, `The body is nested more than ${MAX_DEPTH} deep.`);
    }
    if (names.size > MAX_FIELD_NAMES) {
      return new ApiError(400, `The body has more than ${MAX_FIELD_NAMES} different field names.`);
    }
  }
  return null;
}
