export { createThreadPool } from '../../threads/createThreadPool';
