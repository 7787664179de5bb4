import {useWindowDimensions} from 'react-native';

const TABLET_SHORT_SIDE = 600;
const TABLET_WIDTH = 740;

/** `isSideways` is a phone on its side. `isWide`, that or a tablet, means a side rail for the dock. */
const useLayout = () => {
  const {width, height} = useWindowDimensions();
  const isTablet = width >= TABLET_WIDTH && height >= TABLET_SHORT_SIDE;
  const isSideways = !isTablet && width > height && width >= TABLET_SHORT_SIDE;
  return {width, height, isTablet, isSideways, isWide: isTablet || isSideways};
};

export default useLayout;
