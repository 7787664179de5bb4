const KeyboardScreen = () => null;

export default KeyboardScreen;
