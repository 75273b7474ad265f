import type { Device } from '../../../models/protocol/account';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { confirmed } from './confirmed';
import type { Link, Syncing } from './syncing';

const words = strings.profile;

export interface Change {
  /** The present one. */
  password: string;
  to: string;
}

/** What a learner looks after in their own account. It all needs the server. */
export interface Profile {
  changePassword(change: Change): Promise<void>;
  changeEmail(change: Change): Promise<void>;
  listDevices(): Promise<Device[]>;
  /** With null, all but this device's. */
  endSessions(id: string | null): Promise<void>;
}

export function createProfile(syncing: Syncing): Profile {
  const linked =
    <Arg, T>(work: (link: Link, arg: Arg) => Promise<T>) =>
    async (arg: Arg): Promise<T> => {
      const link = await syncing.link();
      if (!link) throw new UserError(strings.failure.otherOwner);
      return work(link, arg);
    };

  return {
    changePassword: linked((link, { password, to }) =>
      confirmed(link, () => link.client.changePassword(password, to), words.passwordUnconfirmed),
    ),
    changeEmail: linked(async (link, { password, to }) => {
      const send = (): Promise<string> => link.client.changeEmail(password, to);
      await link.takeEmail(await confirmed(link, send, words.emailUnconfirmed));
    }),
    listDevices: linked<void, Device[]>(({ client }) => client.listDevices()),
    endSessions: linked(({ client }, id) => client.endSessions(id)),
  };
}
