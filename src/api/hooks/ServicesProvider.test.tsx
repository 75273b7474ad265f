import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { theJournal } from '../../../test/journal';
import { disk } from '../../../test/standIns/opSqlite';
import { BLANK_CONTENT } from '../../models/notion';
import { eraseJournal } from '../journal/erase';
import { useKeepDraftMutation, useSaveNotionMutation } from './notions';
import { ServicesProvider } from './ServicesProvider';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('no write from the screens of an erased journal lands, and the new screens can write', async () => {
  const screens = [];
  function Editor() {
    const [[keepDraft], [save]] = [useKeepDraftMutation(), useSaveNotionMutation()];
    useEffect(() => void screens.push({ keepDraft, save }), [keepDraft, save]);
    return null;
  }
  const edit = title => ({ base: null, content: { ...BLANK_CONTENT, title } });
  const journal = theJournal();
  await render(
    <ServicesProvider services={{ journal }}>
      <Editor />
    </ServicesProvider>,
  );

  const [old] = screens;
  await act(() => Promise.all([eraseJournal(journal), old.keepDraft(edit('Private'))]));
  await act(() => old.save(edit('Private')));
  await act(() => screens.at(-1).save(edit('Fresh')));
  expect([disk.holds('Private'), disk.holds('Fresh')]).toEqual([false, true]);
});
