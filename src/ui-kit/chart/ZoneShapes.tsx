import { ZONE_INKS } from '../inks';
import type { ZonePath } from './chart.types';
import { Shape } from './Shape';

export const ZoneShapes = ({ paths }: { paths: ZonePath[] }) =>
  paths.map(({ zone, path }) => <Shape key={zone} d={path} fill={ZONE_INKS[zone]} />);
