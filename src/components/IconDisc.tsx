import {IconTile, type IconTileProps} from './IconTile';

/** A round `IconTile`. The default `size` is that of a `StatusPanel`'s illustration. */
export function IconDisc({
  size = 72,
  ...props
}: Omit<IconTileProps, 'className'>) {
  return <IconTile {...props} size={size} className="rounded-full" />;
}
