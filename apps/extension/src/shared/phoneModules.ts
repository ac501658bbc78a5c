// What the extension shares with the phone app. These modules do not import React Native.
export {
  toRequestError,
  type RequestError,
} from '../../../mobile/src/api/requestError';
export { sortCategoriesDepthFirst } from '../../../mobile/src/categories/categoryTree';
export { createResultRows } from '../../../mobile/src/screens/search/resultRows';
export { useDebouncedValue } from '../../../mobile/src/screens/search/useDebouncedValue';
export { lightPalette, type Tint } from '../../../mobile/src/theme/palette';
export {
  CATEGORY_TINTS,
  ITEM_KIND_TINTS,
} from '../../../mobile/src/theme/tileTints';
export { formatCount } from '../../../mobile/src/utils/formatCount';
export { formatElapsedTime } from '../../../mobile/src/utils/formatDate';
export { getOriginLabel } from '../../../mobile/src/utils/getOriginLabel';
