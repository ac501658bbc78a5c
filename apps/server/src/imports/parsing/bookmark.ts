/** A link as an HTML or CSV file spells it. */
export interface Bookmark {
  lineNumber: number;
  url: string;
  title: string;
  note: string;
  date: string;
  /** Includes the names of the folders that the user has made. */
  tags: string[];
  isFavorite: boolean;
  description?: string;
  imageUrl?: string;
}
