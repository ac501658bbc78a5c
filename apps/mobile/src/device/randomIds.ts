export interface RandomIds {
  /** Returns a version 4 UUID in lower case. */
  createId: () => string;
}
