import type { Ocr } from '../../apps/server/src/pipeline/extraction/images/ocr';

const FIRST_LINE_TOP = 0.3;
const LINE_HEIGHT = 0.05;

interface FakeOcr extends Ocr {
  /** Sets the text that every image contains from now on. */
  setText(text: string): void;
  /** Makes recognition reject with `error`, or succeed again with `null`. */
  setError(error: Error | null): void;
}

export function createFakeOcr(initialText = ''): FakeOcr {
  let currentText = initialText;
  let currentError: Error | null = null;

  return {
    setText(text) {
      currentText = text;
    },
    setError(error) {
      currentError = error;
    },
    recognizeLines() {
      if (currentError) return Promise.reject(currentError);
      const lines = currentText.split('\n').filter(Boolean);
      return Promise.resolve(
        lines.map((text, index) => ({
          text,
          top: FIRST_LINE_TOP + index * LINE_HEIGHT,
          height: LINE_HEIGHT,
        })),
      );
    },
  };
}
