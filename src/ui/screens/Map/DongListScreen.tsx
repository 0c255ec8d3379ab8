export {DongListScreen} from '../DongList';
