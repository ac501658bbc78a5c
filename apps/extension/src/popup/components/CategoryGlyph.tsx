import type { CategoryIcon } from '@tuckaway/contract';

interface Props {
  icon: CategoryIcon;
  size: number;
}

/** The build generates the sprite. */
export default function CategoryGlyph({ icon, size }: Props) {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <use href={`categoryIcons.svg#${icon}`} />
    </svg>
  );
}
