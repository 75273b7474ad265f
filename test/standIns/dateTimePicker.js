// The library's own JavaScript, with its checks, over a stand-in for Android's dialog.
// On iOS the picker is a native view, which a test finds by its label.
import { NativeModules } from 'react-native';

/** `choose` stands for the learner: it maps the dialog's options to an instant, or to null. */
const dialog = { choose: () => null };

const pickerWith = action => ({
  async open(options) {
    const timestamp = dialog.choose(options);
    return timestamp === null ? { action: 'dismissedAction' } : { action, timestamp, utcOffset: 0 };
  },
});

Object.assign(NativeModules, {
  RNCTimePicker: pickerWith('timeSetAction'),
  RNCDatePicker: pickerWith('dateSetAction'),
  RNCMaterialTimePicker: {},
  RNCMaterialDatePicker: {},
});
const library = require('../../node_modules/@react-native-community/datetimepicker');

module.exports = { ...library, __esModule: true, dialog };
