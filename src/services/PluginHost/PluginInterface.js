/** The platform's view of a loaded unit's own interface: `<PluginInterface unit style />`. */
export {default} from '@native/PluginInterface';
