export default function RowSkeleton() {
  return (
    <div className="item skeleton" aria-hidden>
      <span className="tile" />
      <div className="item-text">
        <span className="skeleton-line" />
        <span className="skeleton-line" />
      </div>
    </div>
  );
}
