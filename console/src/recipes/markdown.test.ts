import { expect, test } from 'vitest';
import { renderSteps } from './markdown';

const tagsIn = (source) => [...renderSteps(source).matchAll(/<(\w+)/g)].map(([, tag]) => tag);

test('steps, emphasis and web links are rendered', () => {
  expect(tagsIn('1. **Stir**\n2. [Serve](https://fernhour.test)')).toEqual([
    'ol',
    'li',
    'strong',
    'li',
    'a',
  ]);
});

test.each([
  '<script>alert(1)</script> <img src=x onerror=alert(1)>',
  '![<b>Oats</b>](https://fernhour.test/oats.png)',
  '![Oats](data:image/png;base64,AAAA)',
  '[Tap](javascript:alert(1)) [Tap](JAVASCRIPT&#58;alert(1)) <javascript:alert(1)>',
  '[Tap](/console/sign-out) [Tap](//fernhour.test)',
])('%s stays text', (source) => {
  expect(tagsIn(source)).toEqual(['p']);
});
