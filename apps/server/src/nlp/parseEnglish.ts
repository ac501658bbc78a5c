// Loading the model takes 150 ms, so only worker threads import this module.
import model from 'wink-eng-lite-web-model';
import createParser, { type ItsFunction } from 'wink-nlp';

const parser = createParser(model, ['sbd', 'pos']);
const properties: {
  pos: ItsFunction<string>;
  stopWordFlag: ItsFunction<boolean>;
} = parser.its;

// The tokenizer takes quadratic time on a long run without spaces.
const MAX_RUN_LENGTH = 80;

export interface ParsedToken {
  text: string;
  /** A Universal Dependencies tag, such as NOUN or PROPN. */
  partOfSpeech: string;
  isStopWord: boolean;
}

/** Returns the tokens of each sentence. */
export function parseSentences(text: string): ParsedToken[][] {
  if (text.trim() === '') return [];
  const boundedText = text.replace(/\S+/g, run =>
    run.length > MAX_RUN_LENGTH ? '…' : run,
  );
  const sentences = parser.readDoc(boundedText).sentences();

  return sentences.out().map((_, sentenceIndex) => {
    const tokens = sentences.itemAt(sentenceIndex).tokens();
    const partsOfSpeech = tokens.out(properties.pos);
    const stopWordFlags = tokens.out(properties.stopWordFlag);
    return tokens.out().map((tokenText, index) => ({
      text: tokenText,
      partOfSpeech: partsOfSpeech[index] ?? 'X',
      isStopWord: stopWordFlags[index] === true,
    }));
  });
}
