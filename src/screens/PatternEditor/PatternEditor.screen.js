const PatternEditorScreen = () => null;

export default PatternEditorScreen;
