const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const APP_THEME = AndroidConfig.Styles.getAppThemeGroup();
const DIALOG_THEME = { name: 'PickerDialogTheme', parent: 'Theme.AppCompat.Dialog' };
const TIME_PICKER = { name: 'DarkTimePicker', parent: 'android:Widget.Material.TimePicker' };
const DATE_PICKER = { name: 'DarkDatePicker', parent: 'android:Widget.Material.DatePicker' };

// Expo generates both color resources, from `primaryColor` and `backgroundColor` in app.json.
const ACCENT_COLOR = '@color/colorPrimary';
const BACKGROUND_COLOR = '@color/activityBackground';
const SURFACE_COLOR = '#111115';

/** Each item is a style, an attribute and its value. */
const STYLE_ITEMS = [
  [APP_THEME, 'colorAccent', ACCENT_COLOR],
  [APP_THEME, 'android:timePickerDialogTheme', `@style/${DIALOG_THEME.name}`],
  [APP_THEME, 'android:datePickerDialogTheme', `@style/${DIALOG_THEME.name}`],
  [DIALOG_THEME, 'colorAccent', ACCENT_COLOR],
  [DIALOG_THEME, 'android:colorBackground', BACKGROUND_COLOR],
  [DIALOG_THEME, 'android:colorBackgroundFloating', BACKGROUND_COLOR],
  [DIALOG_THEME, 'android:timePickerStyle', `@style/${TIME_PICKER.name}`],
  [DIALOG_THEME, 'android:datePickerStyle', `@style/${DATE_PICKER.name}`],
  [TIME_PICKER, 'android:headerBackground', SURFACE_COLOR],
  [TIME_PICKER, 'android:numbersBackgroundColor', SURFACE_COLOR],
  [DATE_PICKER, 'android:headerBackground', SURFACE_COLOR],
];

/**
 * Makes Android's date and time dialogs black. The datetimepicker package has a plugin for this,
 * but its styles inherit from the light theme.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDarkPickers(config) {
  return withAndroidStyles(config, (modConfig) => {
    for (const [parent, name, value] of STYLE_ITEMS) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent,
        name,
        value,
      });
    }
    return modConfig;
  });
};
