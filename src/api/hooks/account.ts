import type { Device, HealthReply, ResetReply } from '../../models/protocol/account';
import { toFailure } from '../../shared/failure';
import { owner, type Owner } from '../journal/device';
import type { Account } from '../remote/account/account';
import type { Handover, HandoverChoice, SignIn } from '../remote/account/entering';
import {
  awaitsFirstSync,
  getBelonging,
  goesWithoutAccount,
  wasDeleted,
  type Belonging,
} from '../remote/account/state';
import type { Change } from '../remote/account/profile';
import type * as Auth from '../remote/http/auth';
import { journalApi, reading, using, writing } from './store';

export { ownServer } from '../remote/http/address';
export type { Arrival } from '../remote/account/session';
export type { Credentials } from '../remote/http/auth';
export type { Change, Handover, Owner };

// Both load their code on demand, so that a learner without an account never pays for it.

const withAccount = <Arg, T>(
  work: (account: Account, arg: Arg) => Promise<T>,
): ReturnType<typeof using<Arg, T>> =>
  using(async ({ session }, arg) => work(await session.account(), arg));

const withAuth = <Arg, T>(
  work: (auth: typeof Auth, arg: Arg) => Promise<T>,
): ReturnType<typeof using<Arg, T>> =>
  using(async (_services, arg) => work(await import('../remote/http/auth'), arg));

export const {
  useOwnerQuery,
  useAwaitsFirstSyncQuery,
  useBelongingQuery,
  useIsOpenElsewhereQuery,
  useCheckServerMutation,
  useGoWithoutAccountMutation,
  useSignInMutation,
  useSettleHandoverMutation,
  useRequestResetMutation,
  useConfirmResetMutation,
  useChangePasswordMutation,
  useChangeEmailMutation,
  useListDevicesMutation,
  useEndSessionsMutation,
  useSignOutIfSafeMutation,
  useSignOutMutation,
  useDeleteAccountMutation,
  useSyncNowMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    owner: build.query<Owner | null, void>({
      queryFn: reading(owner.get),
      providesTags: ['owner'],
    }),
    awaitsFirstSync: build.query<boolean, void>({
      queryFn: reading(async sql => (await awaitsFirstSync.get(sql)) ?? false),
      providesTags: ['owner'],
    }),
    // As it is on arrival, so that Sign-in does not change in the moment of signing in.
    belonging: build.query<Belonging, void>({
      queryFn: reading(getBelonging),
      keepUnusedDataFor: 0,
    }),
    isOpenElsewhere: build.query<boolean, void>({
      queryFn: using(({ journal }) =>
        journal.open().then(
          () => false,
          error => toFailure(error).kind === 'inUse',
        ),
      ),
    }),
    checkServer: build.mutation<HealthReply, string>({
      queryFn: withAuth((auth, server) => auth.checkServer(server)),
    }),
    goWithoutAccount: build.mutation<void, void>({
      queryFn: writing(tx => {
        goesWithoutAccount.set(tx, true);
        wasDeleted.set(tx, null);
      }),
    }),
    signIn: build.mutation<Handover | null, SignIn>({
      queryFn: withAccount((account, signIn) => account.signIn(signIn)),
    }),
    settleHandover: build.mutation<void, HandoverChoice>({
      queryFn: withAccount((account, choice) => account.settle(choice)),
    }),
    requestReset: build.mutation<ResetReply, { server: string; email: string }>({
      queryFn: withAuth((auth, { server, email }) => auth.requestReset(server, email)),
    }),
    confirmReset: build.mutation<
      { email: string },
      { server: string; token: string; password: string }
    >({
      queryFn: withAuth((auth, { server, token, password }) =>
        auth.confirmReset(server, token, password),
      ),
    }),
    changePassword: build.mutation<void, Change>({
      queryFn: withAccount((account, change) => account.changePassword(change)),
    }),
    changeEmail: build.mutation<void, Change>({
      queryFn: withAccount((account, change) => account.changeEmail(change)),
    }),
    listDevices: build.mutation<Device[], void>({
      queryFn: withAccount(account => account.listDevices()),
    }),
    endSessions: build.mutation<void, string | null>({
      queryFn: withAccount((account, id) => account.endSessions(id)),
    }),
    signOutIfSafe: build.mutation<boolean, void>({
      queryFn: withAccount(account => account.signOutIfSafe()),
    }),
    signOut: build.mutation<void, void>({ queryFn: withAccount(account => account.signOut()) }),
    deleteAccount: build.mutation<void, void>({
      queryFn: withAccount(account => account.deleteAccount()),
    }),
    syncNow: build.mutation<void, void>({ queryFn: withAccount(account => account.syncNow()) }),
  }),
});
