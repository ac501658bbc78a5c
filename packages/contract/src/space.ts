import * as z from 'zod';
import { MAX_SPACE_NAME_LENGTH } from './limits';
import { idSchema } from './primitives';
import { collapseWhitespace, createTextSchema, truncateText } from './text';

export const INVITE_LIFETIME_DAYS = 7;
export const MAX_SPACES_PER_USER = 200;
export const MAX_MEMBERS_PER_SPACE = 200;
export const MAX_LIVE_INVITES_PER_SPACE = 200;

const MAX_DISPLAY_NAME_LENGTH = 20;

export type SpaceRole = 'owner' | 'editor';

export interface Space {
  id: string;
  name: string;
  ownerId: string;
  isPersonal: boolean;
  createdAt: string;
  /** The caller's role. */
  role: SpaceRole;
  memberCount: number;
  /** Items that have a category, so not those that are still processing. */
  itemCount: number;
}

/** `GET /v1/spaces` lists the Personal Space first. */
export interface SpaceListResponse {
  spaces: Space[];
  nextCursor: string | null;
}

/** The body of both creating and renaming a Space. */
export const spaceRequestSchema = z.object({
  name: createTextSchema(MAX_SPACE_NAME_LENGTH)
    .overwrite(collapseWhitespace)
    .min(1, 'Enter a name.'),
});
export type SpaceRequest = z.input<typeof spaceRequestSchema>;

export const moveToSpaceRequestSchema = z.object({ spaceId: idSchema });

export interface SpaceMember {
  spaceId: string;
  userId: string;
  email: string | null;
  role: SpaceRole;
  joinedAt: string;
}

/** The owner is first, then the editors in the order in which they joined. */
export interface MemberListResponse {
  members: SpaceMember[];
  nextCursor: string | null;
}

/** An account has no name, so the local part of its email address stands for it. */
export function getDisplayName(email: string | null): string {
  const name = email?.slice(0, email.lastIndexOf('@')) ?? 'Someone';
  return truncateText(name, MAX_DISPLAY_NAME_LENGTH);
}

export interface Invite {
  id: string;
  spaceId: string;
  token: string;
  url: string;
  createdAt: string;
  expiresAt: string;
}

/** Live invites only, newest first. */
export interface InviteListResponse {
  invites: Invite[];
  nextCursor: string | null;
}

/** What the holder of an invite learns before joining. */
export interface InvitePreview {
  spaceId: string;
  spaceName: string;
  ownerName: string;
  memberCount: number;
  /** Whether the caller has already joined. */
  isMember: boolean;
}
