import { FILING_TYPES } from '@yukgak/domain/documents/feeds';
import { expect, it } from 'vitest';
import { classifySecForm } from './classifySecForm';

it.each<[string, string[], keyof typeof FILING_TYPES]>([
  ['8-K', ['2.02', '9.01'], 'earnings'],
  ['10-Q', [], 'periodicReport'],
  ['8-K', ['1.01'], 'contract'],
  ['8-K', ['1.01', '2.03'], 'financing'],
  ['424B2', [], 'financing'],
  ['4', [], 'ownership'],
  ['SCHEDULE 13G', [], 'ownership'],
  ['S-4', [], 'investment'],
  ['NT 10-K', [], 'risk'],
  ['8-K', ['2.02', '4.02'], 'risk'],
  ['8-K', ['5.02'], 'other'],
  ['DEF 14A', [], 'other'],
])('classifies form %s with items %j as %s', (form, items, expectedType) => {
  expect(classifySecForm({ form, items })).toEqual({
    type: FILING_TYPES[expectedType],
    isAmendment: false,
  });
});

it('classifies an amendment as its original form', () => {
  expect(classifySecForm({ form: '10-K/A', items: [] })).toEqual({
    type: FILING_TYPES.periodicReport,
    isAmendment: true,
  });
});
