import {requireNativeComponent} from 'react-native';

/** See native/ios/apple/KBPluginView.mm. */
export default requireNativeComponent('KBPluginView');
