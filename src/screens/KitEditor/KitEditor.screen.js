const KitEditorScreen = () => null;

export default KitEditorScreen;
