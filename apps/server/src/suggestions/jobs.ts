import { defineJob } from '../jobs/job';

export const suggestSubcategoryJob = defineJob<{ itemId: string }>({
  name: 'suggest_subcategory',
  pool: 'pipeline',
  maxAttempts: 3,
});
