import type { ComponentChildren } from 'preact';
import { getOriginLabel } from '../phoneModules';
import type { ClipPreview } from '../../shared/storage';
import ItemTile from '../components/ItemTile';

interface Props {
  item: ClipPreview;
  action?: ComponentChildren;
}

export default function ItemHeading({ item, action }: Props) {
  return (
    <div className="item">
      <ItemTile item={item} />
      <div className="item-text">
        <strong className="item-title clamped" dir="auto">
          {item.title}
        </strong>
        <span className="caption truncated">{getOriginLabel(item)}</span>
      </div>
      {action}
    </div>
  );
}
