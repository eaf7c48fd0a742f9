import { FILING_TYPES, type FilingType } from '@yukgak/domain/documents/feeds';
import type { FilingClassification } from './classifyFilingTitle';

interface SecRule {
  type: FilingType;
  form?: RegExp;
  /** Items of an 8-K. */
  items?: string[];
}

const AMENDMENT_SUFFIX = /\/A$/;

/** An 8-K often lists several items; the first matching rule wins. */
const SEC_RULES: SecRule[] = [
  {
    type: FILING_TYPES.risk,
    form: /^NT 10-[KQ]$/,
    items: ['1.03', '1.05', '2.04', '2.06', '3.01', '4.01', '4.02'],
  },
  { type: FILING_TYPES.earnings, items: ['2.02'] },
  {
    type: FILING_TYPES.financing,
    form: /^(?:S-1|S-3(?:ASR)?|424B\d|FWP)$/,
    items: ['2.03', '3.02'],
  },
  { type: FILING_TYPES.ownership, form: /^(?:[345]|144|(?:SC |SCHEDULE )?13[DG])$/ },
  { type: FILING_TYPES.investment, form: /^(?:S-4|425)$/, items: ['2.01', '2.05', '5.01'] },
  { type: FILING_TYPES.contract, items: ['1.01', '1.02'] },
  { type: FILING_TYPES.periodicReport, form: /^10-[KQ]T?$/ },
];

export function classifySecForm({
  form,
  items,
}: {
  form: string;
  items: string[];
}): FilingClassification {
  const baseForm = form.replace(AMENDMENT_SUFFIX, '');
  const rule = SEC_RULES.find(
    (candidate) =>
      candidate.form?.test(baseForm) || candidate.items?.some((item) => items.includes(item)),
  );
  return { type: rule?.type ?? FILING_TYPES.other, isAmendment: baseForm !== form };
}
