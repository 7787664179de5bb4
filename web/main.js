import {AppRegistry, TextInput} from 'react-native';
import {name} from '../app.json';
import '../index';
import {allowSecondFingerTaps} from './secondFingerTaps';

// The bottom sheet asks for this by React Native's name; react-native-web has only the older one.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

allowSecondFingerTaps();

AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
