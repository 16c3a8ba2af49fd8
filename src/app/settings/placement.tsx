export { PlacementScreen as default } from '../../screens/placement/placement-screen';
