import { Eta } from 'eta';
import { TEMPLATES_DIRECTORY } from '../paths';

const eta = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });

/** Renders `templates/<name>.eta`. Interpolated values are HTML-escaped. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
