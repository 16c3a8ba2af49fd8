export { RingingScreen as default } from '../screens/ringing/ringing-screen';
