export const SEARCH_COMMAND = 'search';
