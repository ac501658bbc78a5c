import { fileURLToPath } from 'node:url';

// src/ and the bundled dist/ are siblings, so these paths hold in both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
export const TEMPLATES_DIRECTORY = fileURLToPath(
  new URL('../templates', import.meta.url),
);
