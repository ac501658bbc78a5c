import type { SearchResult, Snippet } from '@tuckaway/contract';
import { Heart } from 'lucide-preact';
import { Fragment } from 'preact';
import { formatElapsedTime } from '../phoneModules';
import { getCategoryLabel } from '../components/getCategoryLabel';
import ItemTile from '../components/ItemTile';
import SourceIcon from '../components/SourceIcon';
import ItemPreview from './ItemPreview';

interface Props {
  result: SearchResult;
}

function HighlightedSnippet({ text, highlights }: Snippet) {
  return (
    <span className="snippet clamped" dir="auto">
      {text.slice(0, highlights[0]?.start)}
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          <mark>{text.slice(start, end)}</mark>
          {text.slice(end, highlights[index + 1]?.start)}
        </Fragment>
      ))}
    </span>
  );
}

function ResultSummary({ result: { item, snippet } }: Props) {
  return (
    <>
      <ItemTile item={item} />
      <span className="item-text">
        <strong className="truncated" dir="auto">
          {item.title}
        </strong>
        {snippet && snippet.field !== 'title' && (
          <HighlightedSnippet {...snippet} />
        )}
        <span className="caption result-caption">
          <SourceIcon source={item.source} size={13} />
          {getCategoryLabel(item)} · {formatElapsedTime(item.savedAt)}
        </span>
      </span>
      {item.liked && (
        <Heart role="img" aria-label="Liked" className="liked-mark" size={18} />
      )}
    </>
  );
}

export default function ResultRow({ result }: Props) {
  const { item } = result;

  return item.url ? (
    <a className="item result" href={item.url} target="_blank" rel="noreferrer">
      <ResultSummary result={result} />
    </a>
  ) : (
    <details className="result-details">
      <summary className="item result">
        <ResultSummary result={result} />
      </summary>
      <ItemPreview item={item} />
    </details>
  );
}
