import { area, line } from 'd3-shape';

/** A null value leaves a gap in the line. */
export type ChartValues = readonly (number | null)[];

export interface ChartDomain {
  minimum: number;
  maximum: number;
}

export interface ChartFrame {
  width: number;
  height: number;
  /** Keeps dots and strokes at the edges inside the drawing. */
  inset: number;
}

export interface ChartPoint {
  x: number;
  y: number;
}

/** The range of `values`; a constant series gets a range that centres it. */
export function getValueDomain(values: ChartValues): ChartDomain {
  const knownValues = values.filter((value) => value !== null);
  const minimum = Math.min(...knownValues);
  const maximum = Math.max(...knownValues);
  return minimum === maximum
    ? { minimum: minimum - 1, maximum: maximum + 1 }
    : { minimum, maximum };
}

/** A single value is drawn at the trailing edge, where the newest value always is. */
export function getChartX(index: number, count: number, { width, inset }: ChartFrame): number {
  const fraction = count > 1 ? index / (count - 1) : 1;
  return inset + fraction * (width - 2 * inset);
}

export function getChartY(
  value: number,
  domain: ChartDomain,
  { height, inset }: ChartFrame,
): number {
  const fraction = (domain.maximum - value) / (domain.maximum - domain.minimum);
  return inset + fraction * (height - 2 * inset);
}

export function getNearestIndex(x: number, count: number, { width, inset }: ChartFrame): number {
  const fraction = Math.min(1, Math.max(0, (x - inset) / (width - 2 * inset)));
  return Math.round(fraction * (count - 1));
}

export function projectValues(
  values: ChartValues,
  domain: ChartDomain,
  frame: ChartFrame,
): (ChartPoint | null)[] {
  return values.map((value, index) =>
    value === null
      ? null
      : { x: getChartX(index, values.length, frame), y: getChartY(value, domain, frame) },
  );
}

export function buildLinePath(points: (ChartPoint | null)[]): string {
  const generatePath = line<ChartPoint | null>()
    .defined((point) => point !== null)
    .x((point) => point?.x ?? 0)
    .y((point) => point?.y ?? 0);
  return generatePath(points) ?? '';
}

export function buildAreaPath(points: (ChartPoint | null)[], baselineY: number): string {
  const generatePath = area<ChartPoint | null>()
    .defined((point) => point !== null)
    .x((point) => point?.x ?? 0)
    .y0(baselineY)
    .y1((point) => point?.y ?? 0);
  return generatePath(points) ?? '';
}
