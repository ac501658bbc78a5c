export const PLANS = ['free', 'pro'] as const;
export type Plan = (typeof PLANS)[number];

export interface PlanLimits {
  /** `null` means unlimited. */
  savesPerMonth: number | null;
  categoriesPerSpace: number;
  subcategoriesPerCategory: number;
  agentMessagesPerDay: number;
}

export const PLAN_LIMITS = {
  free: {
    savesPerMonth: 40,
    categoriesPerSpace: 12,
    subcategoriesPerCategory: 3,
    agentMessagesPerDay: 5,
  },
  pro: {
    savesPerMonth: null,
    categoriesPerSpace: 100,
    subcategoriesPerCategory: 20,
    agentMessagesPerDay: 500,
  },
} as const satisfies Record<Plan, PlanLimits>;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_MEGAPIXELS = 200;
export const MAX_TEXT_LENGTH = 1_000_000;
export const MAX_TITLE_LENGTH = 500;
export const MAX_URL_LENGTH = 8192;
export const MAX_QUERY_LENGTH = 500;
export const MAX_TAG_LENGTH = 40;
export const MAX_TAGS_PER_ITEM = 30;
export const MAX_SPACE_NAME_LENGTH = 60;
export const MAX_CATEGORY_NAME_LENGTH = 40;

/** A text is summarized when it has more words than this. */
export const SUMMARY_WORD_THRESHOLD = 800;
