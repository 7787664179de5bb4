/** The sounds and kits that every project can draw on: the factory's and the user's own. */
export {DEFAULT_KIT_ID} from '../../music/kits/factory';
export {bringDrums, bringKit, listKits} from './kits';
export {onLibraryChange} from './shelf';
export {listSounds, withProjectSounds} from './sounds';
