import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  drawUniform(min: number, max: number): number;
  /** From `min` up to and including `max`. */
  drawInteger(min: number, max: number): number;
  drawNormal(mean: number, deviation: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<TItem>(items: readonly TItem[]): TItem;
}

/** FNV-1a with a final mix, because close seeds give a linear congruential generator close outputs. */
function hashKey(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

/** An independent stream for each key, so that no fact depends on which other facts were generated. */
export function createRandom(...key: (string | number)[]): Random {
  const drawUnit = randomLcg(hashKey(key.join('/')));
  const drawStandardNormal = randomNormal.source(drawUnit)();
  return {
    drawUniform: (min, max) => min + drawUnit() * (max - min),
    drawInteger: (min, max) => min + Math.floor(drawUnit() * (max - min + 1)),
    drawNormal: (mean, deviation) => mean + drawStandardNormal() * deviation,
    drawBoolean: (probability) => drawUnit() < probability,
    drawItem: (items) => getItem(items, Math.floor(drawUnit() * items.length)),
  };
}

export function getItem<TItem>(items: readonly TItem[], index: number): TItem {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}`);
  return item;
}

/** Calls `draw` until its key is not in `usedKeys`, and adds that key. */
export function drawUnique<TValue>(
  usedKeys: Set<string>,
  draw: () => TValue,
  getKey: (value: TValue) => string,
): TValue {
  let value = draw();
  while (usedKeys.has(getKey(value))) value = draw();
  usedKeys.add(getKey(value));
  return value;
}
