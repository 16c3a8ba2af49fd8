export { NapScreen as default } from '../../screens/nap/nap-screen';
