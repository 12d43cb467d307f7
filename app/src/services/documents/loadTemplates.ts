import type * as Templates from './templates';

export function loadTemplates(): Promise<typeof Templates> {
  return import('./templates');
}
