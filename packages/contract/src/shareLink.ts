export interface ShareLink {
  id: string;
  itemId: string;
  /** The member who made the link. */
  userId: string;
  slug: string;
  url: string;
  createdAt: string;
  revoked: boolean;
}

/** Everything that the recipient of a share link sees. */
export interface SharePreview {
  title: string;
  /** The summary, else the start of the text. */
  excerpt: string | null;
  sourceUrl: string | null;
  imagePath: string | null;
}

/** Live links only: the caller's own and, if the caller may edit the item, those of other members. */
export interface ShareLinkListResponse {
  shareLinks: ShareLink[];
  nextCursor: string | null;
  preview: SharePreview;
}

export interface SharedItemResponse {
  preview: SharePreview;
  /** Set only if the caller has access to the item itself. */
  itemId: string | null;
}
