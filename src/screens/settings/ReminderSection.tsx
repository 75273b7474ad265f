import { useCallback, useEffect, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import {
  allowReminders,
  notifier,
  recheckPermission,
  useChooseReminderMutation,
  useReminderQuery,
} from '../../api/hooks/reminder';
import { useServices } from '../../api/hooks/ServicesProvider';
import { Switch } from '../../components/controls/Switch';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { toFailure } from '../../shared/failure';
import { strings } from '../../shared/strings';
import { NotificationsOff } from './reminder/NotificationsOff';
import { TimePicker } from './reminder/TimePicker';

const words = strings.reminder;

export function ReminderSection(): ReactNode {
  const { data: { time, permission } = {}, error } = useReminderQuery();
  const [choose, choosing] = useChooseReminderMutation();
  const { journal } = useServices();
  const dispatch = useDispatch();
  const recheck = useCallback(() => dispatch(recheckPermission()), [dispatch]);

  useEffect(() => notifier.onReturn(recheck), [recheck]);

  const allow = (): void => void allowReminders(journal).catch(toFailure).then(recheck);

  function turn(isOn: boolean): void {
    choose({ isOn });
    if (isOn && permission === 'notAsked') allow();
  }

  return (
    <Section title={words.title} about={notifier.outlivesApp ? undefined : words.onlyWhileOpen}>
      <Switch label={words.daily} hint={words.hint} value={Boolean(time)} onChange={turn} />
      {time && <TimePicker value={time} onChange={at => choose({ isOn: true, at })} />}
      {permission && (
        <NotificationsOff isWanted={Boolean(time)} permission={permission} onAllow={allow} />
      )}
      <Notice message={(choosing.error ?? error)?.message} />
    </Section>
  );
}
