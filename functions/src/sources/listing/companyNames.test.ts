import { expect, it } from 'vitest';
import { cleanCompanyName } from './companyNames';

it.each([
  ['SAMSUNG ELECTRONICS CO,.LTD', '삼성전자', 'Samsung Electronics'],
  ['SK hynix Inc.', 'SK하이닉스', 'SK hynix'],
  ['HD-Hyundai Marine Engine Co., Ltd.', 'HD현대마린엔진', 'HD Hyundai Marine Engine'],
  ['NOVEX HOLDINGS INC.', 'NOVEX홀딩스', 'NOVEX Holdings'],
  ['HAN NEW BIO  CORPORATION', '한뉴바이오', 'Han New Bio'],
  ['BANK OF SAMPLE', '', 'Bank of Sample'],
  ['KT&G Corporation', '케이티앤지', 'KT&G'],
  ['SampleNetworksCompanyLimited', '', 'SampleNetworks'],
  ['Sample & Co.', '', 'Sample'],
  ['Sample Zinc', '', 'Sample Zinc'],
  ['Samco', '', 'Samco'],
  ['KL-Net Corp.', '', 'KL-Net'],
])('cleans %s', (registeredName, koreanName, expectedName) => {
  expect(cleanCompanyName(registeredName, koreanName)).toBe(expectedName);
});
