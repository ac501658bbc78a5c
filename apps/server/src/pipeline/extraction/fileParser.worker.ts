import { serveTasks } from '../../threads/serveTasks';
import * as fileTasks from './fileTasks';

await serveTasks(fileTasks);
