export interface UserFile {
  mediaId: string;
  file: File;
  /** False for a file that is sent as a document. */
  isPhoto: boolean;
}

/** What a person sends at once: a text, or files with an optional caption. */
export interface UserMessage {
  text: string;
  files: UserFile[];
}
