import type { StoreRead } from '@/api/generated';

import { test as base } from './fixtures';
import type { TestUser } from './organization';
import { checkIn } from './visits';

interface RepFixtures {
  /** A store whose only rep, Maya Chen, is checked in. */
  floor: { store: StoreRead; manager: TestUser; maya: TestUser };
}

export const test = base.extend<RepFixtures>({
  floor: async ({ organization }, use) => {
    const { store, manager, reps } = await organization.createFloor(['Maya Chen']);
    const [maya] = reps;
    await checkIn(store, maya);
    await use({ store, manager, maya });
  },
});
