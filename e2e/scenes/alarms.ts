import type { Scene } from '../gallery/scene';
import type { AppDriver } from '../support/app-driver';

const EVENING = '2027-01-12T21:30';
const LONG_LABEL = 'Pick up the kids from the swimming class';

const ALARMS = [
  { hour: 6, minute: 15, label: 'Early shift', repeatDays: [1, 3, 5] },
  { hour: 7, minute: 0, label: 'Gym', date: '2027-01-13' },
  { hour: 9, minute: 30, label: 'Lie-in', repeatDays: [0, 6], isEnabled: false },
  { hour: 13, minute: 10, label: 'Lecture', repeatDays: [4] },
];

async function swipeLeft(app: AppDriver, rowName: RegExp): Promise<void> {
  const box = await app.find('button', rowName).boundingBox();
  if (!box) throw new Error(`No visible row matches ${rowName}.`);
  const y = box.y + box.height / 2;
  await app.page.mouse.move(box.x + box.width - 20, y);
  await app.page.mouse.down();
  await app.page.mouse.move(box.x + 40, y, { steps: 10 });
  await app.page.mouse.up();
  await app.find('button', 'Delete').waitFor();
}

const ALARM_SCENES: Scene[] = [
  {
    name: 'new',
    async run(app, capture) {
      await capture('empty');
      await app.press('Add alarm');
      await capture();
      await app.press(/^More/);
      await app.fill('Label', 'Gym');
      await app.press('Thursday', 'checkbox');
      await capture('more', { scrollTo: 'end' });
      await app.press(/^Sound/);
      await capture('sound');
      await app.press('Done');
      await app.press('Close');
      await capture('discard');
      await app.press('Keep editing');
      await app.press('Save');
      await capture('saved');
    },
  },
  {
    name: 'list',
    seed: { alarms: ALARMS },
    async run(app, capture) {
      await capture();
      await app.press(/^Skip next, 06:15/);
      await capture('skipped');
      await app.callControl('hideToast');
      await swipeLeft(app, /^07:00/);
      await capture('swiped');
      await app.press('Delete');
      await capture('deleted');
    },
  },
  {
    name: 'edit',
    seed: { alarms: ALARMS },
    async run(app, capture) {
      await app.press(/^07:00/);
      await capture();
      await app.setOptions({ databaseFault: 'failingWrites' });
      await app.press('Save');
      await capture('failed-save');
      await app.callControl('hideToast');
      await app.press(/^Date/);
      await capture('date-picker');
      await app.pickDate('2027-01-12');
      await app.fill('Label', `${LONG_LABEL} today`);
      await capture('errors', { scrollTo: app.find('checkbox', 'Monday') });
    },
  },
  {
    name: 'android-12h',
    options: {
      platform: 'android',
      locale: { uses24HourClock: false, firstWeekday: 0 },
      restrictions: ['inexactAlarms'],
    },
    seed: {
      alarms: [
        { hour: 0, minute: 30, label: LONG_LABEL, repeatDays: [0, 1, 2, 3, 5, 6] },
        { hour: 22, minute: 45 },
      ],
    },
    async run(app, capture) {
      await capture();
      // The preview's picker is inline. Android's is a dialog, which the form opens from a button.
      await app.callServices((services) => {
        Object.assign(services.dateTimePicker, { presentation: 'dialog' });
      });
      await app.press(/^12:30/);
      await capture('edit');
    },
  },
  {
    name: 'permission',
    options: { permission: 'denied' },
    seed: { alarms: [{ hour: 7, minute: 0, isEnabled: false }] },
    async run(app, capture) {
      await capture('all-off');
      await app.press('07:00', 'switch');
      await capture('notice');
      await app.press('Continue with the app open');
      await capture('warning');
    },
  },
  {
    name: 'limit',
    seed: { alarms: Array.from({ length: 30 }, (_, minute) => ({ hour: 6, minute })) },
    async run(app, capture) {
      await app.press('Add alarm');
      await capture();
    },
  },
];

export const scenes = ALARM_SCENES.map((scene) => ({ path: '/alarms', now: EVENING, ...scene }));
