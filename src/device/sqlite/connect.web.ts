/** A browser's database has no files to manage, and its lock goes with its tab. */
export {connectDriver as connectSqlite} from './driver';
