import * as v from 'valibot';
import { strings } from '../../shared/strings';
import { id, instant, text } from '../records/fields';

// The requests and replies of docs/api.md.

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
export const RESET_LINK_MINUTES = 60;

/** Every refusal of the server, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  resetLinkInvalid: 400,
  wrongCredentials: 401,
  unauthorized: 401,
  accountDeleted: 401,
  foreignOrigin: 403,
  signUpClosed: 403,
  notFound: 404,
  emailTaken: 409,
  historyLost: 409,
  tooLarge: 413,
  accountFull: 413,
  unsupportedType: 415,
  rateLimited: 429,
  serverError: 500,
  unavailable: 503,
  diskFull: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The form in which an address is stored and compared. */
const normalEmail = (email: string): string => email.trim().toLowerCase().normalize('NFC');

// One plain address in any script: nothing that a mail header would read as a name or a list.
const EMAIL =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]+$/u;

export function emailProblem(email: string): string | undefined {
  const normal = normalEmail(email);
  if (normal === '') return strings.credentials.emailRequired;
  if (normal.length > MAX_EMAIL_LENGTH || !EMAIL.test(normal)) {
    return strings.credentials.emailInvalid;
  }
}

/** For signing in, where a password of the wrong length is just a wrong password. */
export const passwordProblem = (password: string): string | undefined =>
  password === '' ? strings.credentials.passwordRequired : undefined;

export function newPasswordProblem(password: string): string | undefined {
  const { length } = [...password.normalize('NFC')];
  if (length < MIN_PASSWORD_LENGTH)
    return strings.credentials.passwordTooShort(MIN_PASSWORD_LENGTH);
  if (length > MAX_PASSWORD_LENGTH) return strings.credentials.passwordTooLong(MAX_PASSWORD_LENGTH);
}

export const email = v.pipe(text(emailProblem), v.transform(normalEmail));
const password = text(passwordProblem);
const newPassword = text(newPasswordProblem);
const token = v.string();
const reminderTime = v.nullable(v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/)));
/** An IANA name, such as Europe/Paris. */
const timezone = v.pipe(v.string(), v.regex(/^[A-Za-z][\w+/-]{0,63}$/));

/** A browser sets it, to get the refresh token as a cookie and not in the reply. */
const cookie = v.optional(v.boolean(), false);

/** A kind that a later version added counts as unknown. */
const deviceKind = v.fallback(v.picklist(['ios', 'android', 'browser', 'unknown']), 'unknown');
/** What the list of devices calls this session. */
const device = v.optional(deviceKind);

export const registerRequest = v.object({ email, password: newPassword, cookie, device });
export const loginRequest = v.object({ email, password, cookie, device });

export const refreshRequest = v.object({
  /** Without it, the cookie is used. */
  refreshToken: v.optional(token),
  /** The journal's owner. The reply is then about that account, whatever the token. */
  userId: v.optional(id),
  /** The latest that a browser got. It makes up for a cookie that a kill has set back. */
  receipt: v.optional(token),
  device,
});

export const logoutRequest = v.object({ refreshToken: v.optional(token) });
export const resetRequest = v.object({ email });
export const resetConfirmRequest = v.object({ token, password: newPassword });

export const profileRequest = v.object({
  reminderTime: v.optional(reminderTime),
  timezone: v.optional(timezone),
});

/** `password` is the present one. */
export const changePasswordRequest = v.object({ password, newPassword });
export const changeEmailRequest = v.object({ password, email });

export const user = v.object({
  id,
  email: v.string(),
  createdAt: instant,
  reminderTime,
  timezone,
  deletionRequestedAt: v.nullable(instant),
});

export const sessionReply = v.object({
  user,
  accessToken: token,
  /** Absent when it went into the cookie. */
  refreshToken: v.optional(token),
  /** Comes with a cookie, and is of no use without one. */
  receipt: v.optional(token),
});

/** The account's sessions: the one that asks, then the others by their last use. */
export const devicesReply = v.object({
  devices: v.array(v.object({ id, kind: deviceKind, lastUsedAt: instant, isCurrent: v.boolean() })),
});

/** Where reset links go on this server. It is the same for known and unknown addresses. */
export const resetReply = v.object({ delivery: v.picklist(['mailed', 'printed', 'notSetUp']) });
export const resetConfirmReply = v.object({ email: v.string() });
export const healthReply = v.object({
  name: v.literal('notes-quiz-learning'),
  version: v.string(),
  signUp: v.optional(v.picklist(['open', 'closed']), 'open'),
  /** While it is full, pushes that add anything get `diskFull`. */
  disk: v.optional(v.picklist(['ok', 'full']), 'ok'),
});

/** `code` is an ErrorCode, or one that a later server added. */
export const errorReply = v.object({ code: v.string(), message: v.string() });

export type ProfileRequest = v.InferInput<typeof profileRequest>;
export type DeviceKind = v.InferOutput<typeof deviceKind>;
export type Device = v.InferOutput<typeof devicesReply>['devices'][number];
export type HealthReply = v.InferOutput<typeof healthReply>;
export type User = v.InferOutput<typeof user>;
export type SessionReply = v.InferOutput<typeof sessionReply>;
export type ResetReply = v.InferOutput<typeof resetReply>;
