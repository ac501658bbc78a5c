export type SpaceRole = 'owner' | 'editor';

export interface Space {
  id: string;
  name: string;
  ownerId: string;
  isPersonal: boolean;
  createdAt: string;
  /** The caller's role. */
  role: SpaceRole;
}

/** `GET /v1/spaces` lists the Personal Space first. */
export interface SpaceListResponse {
  spaces: Space[];
}
