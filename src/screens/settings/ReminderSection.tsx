import { useEffect, type ReactNode } from 'react';
import {
  useAllowNotificationsMutation,
  useChooseReminderMutation,
  useReminderQuery,
} from '../../api/endpoints/reminder';
import { notifier } from '../../api/reminder/notifier';
import { Switch } from '../../components/controls/Switch';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { DEFAULT_REMINDER_TIME } from '../../models/reminder';
import { strings } from '../../shared/strings';
import { NotificationsOff } from './reminder/NotificationsOff';
import { TimePicker } from './reminder/TimePicker';

const words = strings.reminder;

export function ReminderSection(): ReactNode {
  const { data: { time, permission } = {}, error, refetch } = useReminderQuery();
  const [choose, choosing] = useChooseReminderMutation();
  const [allow, allowing] = useAllowNotificationsMutation();

  useEffect(() => notifier.onReturn(refetch), [refetch]);

  function turn(on: boolean): void {
    choose(on ? DEFAULT_REMINDER_TIME : null);
    if (on && permission === 'notAsked') allow();
  }

  return (
    <Section title={words.title} about={notifier.outlivesApp ? undefined : words.onlyWhileOpen}>
      <Switch label={words.daily} hint={words.hint} value={Boolean(time)} onChange={turn} />
      {time && <TimePicker value={time} onChange={choose} />}
      {time && permission && permission !== 'granted' && (
        <NotificationsOff permission={permission} onAllow={() => allow()} />
      )}
      <Notice message={(choosing.error ?? allowing.error ?? error)?.message} />
    </Section>
  );
}
