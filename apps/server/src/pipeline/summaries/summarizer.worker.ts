export { summarizeArticle } from './summarizeArticle';
