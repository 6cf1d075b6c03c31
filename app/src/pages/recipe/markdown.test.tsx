import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { splitSteps } from './markdown';
import { Method } from './Method';

test.each([
  ['a numbered list', '1. Chop.\r\n2) Fry **well**.', ['Chop.', 'Fry **well**.']],
  ['bullets', '- Chop.\n- Fry.', ['Chop.', 'Fry.']],
  ['paragraphs', 'Chop\nfinely.\n\nFry.', ['Chop\nfinely.', 'Fry.']],
  ['plain lines', 'Chop.\nFry.', ['Chop.', 'Fry.']],
  [
    'a list inside a step',
    '1. Mix:\n   - salt\n   - oil\n2. Fry.',
    ['Mix:\n- salt\n- oil', 'Fry.'],
  ],
  [
    'headings and notes',
    'Oven on.\n\n1. Chop.\n\n> Mind your fingers.\n\n## Sauce\n\nMeanwhile:\n\n1. Stir.\n\n- Keeps a week.',
    [
      'Oven on.\n\nChop.\n\n> Mind your fingers.',
      '## Sauce\n\nMeanwhile:\n\nStir.\n\n- Keeps a week.',
    ],
  ],
  ['a closing section', '1. Chop.\n\n## Tips\n\nServe hot.', ['Chop.', '## Tips\n\nServe hot.']],
  ['a lone heading', '# Just eat it', ['# Just eat it']],
])('cook mode splits %s', (_, source, steps) => {
  expect(splitSteps(source)).toEqual(steps);
});

test('on a phone, only a web address is a link and no picture is fetched', () => {
  render(
    <Method
      source={
        '[Tips](https://example.test/a) [Call](tel:1) [Run](javascript:x) **![A pan](https://example.test/p.png)**'
      }
    />,
  );

  fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL.mock.calls).toEqual([['https://example.test/a']]);
  expect(screen.getByText('A pan')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain('p.png');
});
