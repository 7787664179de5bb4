import {CommonActions} from '@react-navigation/native';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Zap from 'lucide-react-native/icons/zap';
import {Route} from './routeName';

export const DOCK = [
  {route: Route.arranger, label: 'Arrange', icon: ChartNoAxesGantt},
  {route: Route.patternEditor, label: 'Edit', icon: Pencil},
  {route: Route.play, label: 'Play', icon: LayoutGrid},
  {route: Route.mixer, label: 'Mix', icon: SlidersVertical},
  {route: Route.performance, label: 'Perform', icon: Zap},
];

/** The place in the dock that the top screen is, or was reached from. */
export const dockRouteOf = ({routes}) =>
  routes.findLast(({name}) => DOCK.some(({route}) => route === name))?.name;

/** The dock never piles screens up: the Arranger stays at the bottom, with at most one above it. */
export const goToDockRoute = name => state => {
  const [arranger] = state.routes;
  const above = state.routes.find(route => route.name === name) ?? {name};
  const routes = above === arranger ? [arranger] : [arranger, above];
  return CommonActions.reset({index: routes.length - 1, routes});
};
