import { afterAll, beforeAll } from 'vitest';
import {
  createFakeSites,
  type FakeSites,
} from '../../dev/sites/createFakeSites';

/** Runs a set of test sites for the duration of the test file. */
export function useTestSites(): FakeSites {
  const sites = createFakeSites();
  beforeAll(() => sites.start());
  afterAll(() => sites.close());
  return sites;
}
