import { routes } from '@rung/contract';
import type { Choice } from '@rung/domain';
import type { Api } from '@/ports/api';

/** The profile and enrollments have routes of their own. */
export function sendChoice(api: Api, choice: Choice): Promise<unknown> {
  if (choice.kind === 'change_profile') {
    const { kind: _, changes, ...details } = choice;
    return api(routes.updateMe, { ...details, ...changes });
  }
  if (choice.kind === 'start_program') return api(routes.enroll, choice);
  return api(routes.uploadChoices, { choices: [choice] });
}
