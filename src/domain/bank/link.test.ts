import { isWebLink, siteName } from './link';

test.each([
  ['https://www.consultant.ru/document/1/', 'consultant.ru'],
  ['http://pravo.gov.ru?docbody=&nd=1', 'pravo.gov.ru'],
])('%s is a link to %s', (url, site) => {
  expect([isWebLink(url), siteName(url)]).toEqual([true, site]);
});

test.each([
  'tel:112',
  'file:///notes',
  'intent://x#https://a.ru',
  'https://',
  'https://a.ru@b.ru',
  'https://a.ru/ b',
])('%s is not a web link', url => expect(isWebLink(url)).toBe(false));
