export interface OcrLine {
  text: string;
  /** Distance from the image's top edge, as a fraction of the image's width. */
  top: number;
  /** Height of the line's letters, as a fraction of the image's width. */
  height: number;
}

export interface Ocr {
  /**
   * Returns the confidently recognized lines of an encoded image, in reading
   * order. The EXIF orientation, if any, says which way is up.
   */
  recognizeLines(image: Uint8Array): Promise<OcrLine[]>;
}
