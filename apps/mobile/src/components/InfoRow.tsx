import IconTile, { type TileAppearance } from './IconTile';
import ListRow from './ListRow';

interface Props extends TileAppearance {
  title: string;
  subtitle: string;
}

/** A statement beside a tinted icon, which a screen reader reads as one element. */
export default function InfoRow({ title, subtitle, ...tile }: Props) {
  return (
    <ListRow
      accessible
      leading={<IconTile {...tile} />}
      title={title}
      subtitle={subtitle}
    />
  );
}
