// What the popup shares with the phone app. These modules import neither React nor React Native.
export { sortCategoriesDepthFirst } from '../../../mobile/src/categories/categoryTree';
export { createResultRows } from '../../../mobile/src/screens/search/resultRows';
export type { Tint } from '../../../mobile/src/theme/palette';
export {
  CATEGORY_TINTS,
  ITEM_KIND_TINTS,
} from '../../../mobile/src/theme/tileTints';
export { formatCount } from '../../../mobile/src/utils/formatCount';
export { formatElapsedTime } from '../../../mobile/src/utils/formatDate';
export { getOriginLabel } from '../../../mobile/src/utils/getOriginLabel';
