export { RateSessionScreen as default } from '../../screens/rate-session/rate-session-screen';
