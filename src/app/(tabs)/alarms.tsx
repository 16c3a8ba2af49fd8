export { AlarmsScreen as default } from '../../screens/alarms/alarms-screen';
