import type { ItemSummary } from '@tuckaway/contract';

interface Props {
  item: ItemSummary;
}

export default function ItemTags({ item: { tags, status } }: Props) {
  if (tags.length > 0) {
    return (
      <ul className="tags" aria-label="Tags">
        {tags.map(tag => (
          <li key={tag} className="tag truncated">
            {tag}
          </li>
        ))}
      </ul>
    );
  }
  if (status !== 'processing') return null;

  return (
    <div className="tags skeleton" aria-hidden>
      <span className="tag" />
      <span className="tag" />
      <span className="tag" />
    </div>
  );
}
