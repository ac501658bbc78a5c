export { generateTags } from './generateTags';
