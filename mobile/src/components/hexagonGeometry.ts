/** Width over height of a regular hexagon that stands on a vertex. */
export const HEXAGON_ASPECT_RATIO = Math.sqrt(3) / 2;

/** SVG `points` around the origin for six values from 0 to 100, clockwise from the top. */
export function getHexagonPoints(values: readonly number[], radius: number): string {
  return values
    .map((value, index) => {
      const angle = (index * Math.PI) / 3;
      const distance = (radius * value) / 100;
      return `${(distance * Math.sin(angle)).toFixed(2)},${(-distance * Math.cos(angle)).toFixed(2)}`;
    })
    .join(' ');
}
