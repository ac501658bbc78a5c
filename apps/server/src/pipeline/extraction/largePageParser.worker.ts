import { serveTasks } from '../../threads/serveTasks';
import { parsePage } from './pages/parsePage';

await serveTasks({ parsePage });
