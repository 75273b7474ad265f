import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { seed, stored } from '../../../../test/journal';
import { launch, see, tap } from '../../../../test/phone';
import { category, notion } from '../../../../test/records.mjs';
import { dialog } from '../../../../test/standIns/dateTimePicker';

/** Both pickers keep the time of day, in the zone that they are given. */
async function pick(day) {
  const timestamp = Date.parse(`${day}T12:00:00Z`);
  dialog.choose = ({ timeZoneName }) => (timeZoneName === 'GMT' ? timestamp : null);
  await tap('Exam date, Choose a date');
  if (Platform.OS === 'ios') {
    await fireEvent(screen.getByLabelText('Exam date'), 'change', {
      nativeEvent: { timestamp, utcOffset: 0 },
    });
  }
}

test('the phone’s picker sets an exam’s date, which home counts down to, and it can be removed', async () => {
  const anatomy = category('Anatomy');
  await seed({ categories: [anatomy], notions: [notion('Tibia', { categoryId: anatomy.id })] });
  async function edit(change) {
    await tap('Settings', 'tab');
    await tap('Categories');
    await tap(/^Anatomy/);
    await change();
    await tap('Save');
    await tap('Back');
    await tap('Calendar', 'tab');
  }
  await launch();
  await edit(() => pick('2027-03-22'));
  await see('Anatomy in 12 days');

  await edit(() => tap('Remove date'));
  expect(stored('categories')).toMatchObject([{ examOn: null }]);
  expect(screen.queryByText('Anatomy in 12 days')).toBeNull();
});
