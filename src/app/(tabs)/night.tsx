export { NightScreen as default } from '../../screens/night/night-screen';
