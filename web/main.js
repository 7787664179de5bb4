import {AppRegistry, TextInput} from 'react-native';
import {name} from '../app.json';
import '../index';

// The bottom sheet asks for this by React Native's name; react-native-web has only the older one.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
