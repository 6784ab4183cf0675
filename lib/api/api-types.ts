import type { components } from './schema';

type Schemas = components['schemas'];

export type ErrorCode = Schemas['ErrorCode'];
export type User = Schemas['User'];
export type Session = Schemas['Session'];
export type Preferences = Schemas['Preferences'];
export type Entitlement = Schemas['Entitlement'];
export type SignUpRequest = Schemas['SignUpRequest'];
export type LogInRequest = Schemas['LogInRequest'];
export type VerifyMagicLinkRequest = Schemas['VerifyMagicLinkRequest'];
export type SetPasswordRequest = Schemas['SetPasswordRequest'];
export type PurchaseRequest = Schemas['PurchaseRequest'];
export type Mutation = Schemas['Mutation'];
export type MutationResult = Schemas['MutationResult'];
export type PushRequest = Schemas['PushRequest'];
export type PushResponse = Schemas['PushResponse'];
export type PulledRow = Schemas['PulledRow'];
export type PullResponse = Schemas['PullResponse'];
export type AudioList = Schemas['AudioList'];

export interface PullRequest {
  /** Omitted on a first pull. */
  since?: number;
  lastHeadVersion?: number;
  limit?: number;
}
