import { isIsoDate, type IsoDate } from '@yukgak/domain/dates';
import { InvalidArgumentError } from 'commander';

export function parseDateOption(value: string): IsoDate {
  if (!isIsoDate(value)) throw new InvalidArgumentError('Expected an existing date as YYYY-MM-DD.');
  return value;
}
