import { toMoney } from '@chalet/core/money';
import type {
  AccountChange,
  DeletionPreview,
  OtpRequest,
  ProfileRequest,
  SignedIn,
  User,
  VerifyRequest,
} from '@chalet/core/wire/accounts';
import type { UserModel } from '../models/user';
import type { SessionHolder } from '../services/accounts/caller';
import { sendCode } from '../services/accounts/codes';
import { deleteAccount, tiesOf } from '../services/accounts/deletion';
import { changeAccount, completeProfile } from '../services/accounts/profile';
import { signIn, signOut } from '../services/accounts/sign-in';
import { ownAccount } from '../services/accounts/users';
import type { Call } from './call';

type OwnCall<Input = unknown> = Call<Input, SessionHolder>;

function presentUser(user: UserModel): User {
  return {
    id: user.id,
    phone: user.phone ?? '',
    name: user.name,
    role: user.role,
    language: user.language,
    notifyNewUnits: user.notifyNewUnits,
    notifyOffers: user.notifyOffers,
    pushToken: user.pushToken,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function requestCode({
  input,
  language,
}: Call<OtpRequest, null>): Promise<OtpRequest> {
  await sendCode(input.phone, language);
  return { phone: input.phone };
}

export async function verifyCode({
  input,
  language,
}: Call<VerifyRequest, null>): Promise<SignedIn> {
  const { token, user } = await signIn(input, language);
  return { token, user: presentUser(user) };
}

export async function saveProfile({ caller, input }: OwnCall<ProfileRequest>): Promise<User> {
  return presentUser(await completeProfile(caller.id, input));
}

export function endSession({ caller }: OwnCall): Promise<void> {
  return signOut(caller);
}

export async function show({ caller }: OwnCall): Promise<User> {
  return presentUser(await ownAccount(caller.id));
}

export async function change({ caller, input }: OwnCall<AccountChange>): Promise<User> {
  return presentUser(await changeAccount(caller.id, input));
}

export async function previewDeletion({ caller }: OwnCall): Promise<DeletionPreview> {
  const { blocked, balance, openTickets } = await tiesOf(caller.id);
  return { blocked, balance: toMoney(balance), openTickets };
}

export function remove({ caller, input }: OwnCall<{ acceptLoss: boolean }>): Promise<void> {
  return deleteAccount(caller, input.acceptLoss);
}
