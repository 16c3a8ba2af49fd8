export { CorrectTimesScreen as default } from '../../../screens/session-times/correct-times-screen';
