export { parsePage } from './pages/parsePage';
