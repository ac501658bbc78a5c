export interface Article {
  title: string;
  text: string;
}

export interface Summarizer {
  /** Returns plain text: three or four sentences, if the article has that many. */
  summarizeArticle(article: Article): Promise<string>;
  close(): Promise<void>;
}
