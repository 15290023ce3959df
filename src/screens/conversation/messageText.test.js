import { fillContactName, splitMessageText } from './messageText';

it('finds a link without the punctuation after it', () => {
  expect(splitMessageText('size <M> https://shop.example/a_b.')).toEqual([
    { text: 'size <M> ' },
    { text: 'https://shop.example/a_b', href: 'https://shop.example/a_b' },
    { text: '.' },
  ]);
});

it('leaves a URL with another scheme as plain text', () => {
  expect(splitMessageText('file:///data/app')).toEqual([{ text: 'file:///data/app' }]);
});

it('keeps the digit groups of a phone number in order in right-to-left text', () => {
  expect(splitMessageText('ژمارەکەم +964 750 123 4567 یە')).toEqual([
    { text: 'ژمارەکەم \u2066+964\u00A0750\u00A0123\u00A04567\u2069 یە' },
  ]);
});

it('inserts a contact name literally, wherever the placeholder is', () => {
  expect(fillContactName('{name}, hello {name}', 'A$&B')).toBe('A$&B, hello A$&B');
});
