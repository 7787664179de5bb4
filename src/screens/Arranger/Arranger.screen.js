const ArrangerScreen = () => null;

export default ArrangerScreen;
