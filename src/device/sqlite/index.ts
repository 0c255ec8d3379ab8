export {connectSqlite} from './connect';
