export { AddSessionScreen as default } from '../../screens/session-times/add-session-screen';
