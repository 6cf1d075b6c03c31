import { setDeviceScheme } from './test/nativeAppearance';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StrictMode } from 'react';
import { processColor, StyleSheet, View } from 'react-native';
import { StyleCollection } from 'react-native-css/native';
import { Button } from '@components/ui/button';
import { Text } from '@components/ui/text';
import { PALETTES } from '@constants/tokens';
import { setAppearance } from '@store/appearance';
import { css, sheet } from './global.css';

function styleOf(className) {
  const { root, unmount } = render(<View className={className} />);
  const style = StyleSheet.flatten(root.props.style) ?? {};
  unmount();
  return style;
}

// Tailwind also makes classes of ordinary words in the source, such as "grid". Those have no dash.
const classes = [...css.matchAll(/[{},]\.((?:\\.|[\w-])+)/g)]
  .map(([, name]) => name.replaceAll('\\', ''))
  .filter((name) => name.includes('-') && !name.startsWith('web:'));

test('every class in the source has a rule for phones, unless it is marked web:', () => {
  const rules = new Map(sheet.s);
  expect(classes.length).toBeGreaterThan(100);
  expect(classes.filter((name) => !rules.has(name))).toEqual([]);
});

test('every class without a condition gives values that React Native can read', () => {
  const isReadable = ([property, value]) =>
    /color$/i.test(property)
      ? processColor(value) !== undefined
      : !/NaN|null|var\(|calc\(|\d(px|r?em)/.test(JSON.stringify(value ?? null));
  const faulty = classes
    .filter((name) => !name.includes(':'))
    .map((name) => ({ name, style: Object.entries(styleOf(name)) }))
    .filter(({ style }) => style.length === 0 || !style.every(isReadable));
  expect(faulty).toEqual([]);
});

test.each([
  ['p-4 px-2.5 -mt-6 gap-3', { padding: 16, paddingInline: 10, marginTop: -24, gap: 12 }],
  ['min-h-11 max-w-sm', { minHeight: 44, maxWidth: 340 }],
  ['w-3/5 max-h-[88%]', { width: '60%', maxHeight: '88%' }],
  ['flex-1 flex-row', { flexGrow: 1, flexShrink: 1, flexBasis: '0%', flexDirection: 'row' }],
  ['absolute inset-0', { position: 'absolute', inset: 0 }],
  ['rounded-xl border-2', { borderRadius: 20, borderWidth: 2, borderStyle: 'solid' }],
  ['rounded-t-2xl', { borderTopLeftRadius: 28, borderTopRightRadius: 28 }],
  ['bg-black/50 border-on-night/10', { backgroundColor: '#01010180', borderColor: '#ffffff1a' }],
  ['shadow-sm', { boxShadow: [{ offsetX: 0, offsetY: 2, blurRadius: 8, color: '#0000000a' }] }],
  ['tabular-nums', { fontVariant: 'tabular-nums' }],
])('%s', (className, style) => expect(styleOf(className)).toEqual(style));

test.each([
  ['xs', 'semibold', { fontSize: 12, lineHeight: 16.2, fontFamily: 'Jakarta600' }],
  ['md', 'regular', { fontSize: 15, lineHeight: 22.05, fontFamily: 'Jakarta400' }],
  ['3xl', 'bold', { fontSize: 34, lineHeight: 40.12, fontFamily: 'Jakarta700' }],
])('%s %s text has one font and a line height in points', (size, weight, style) => {
  render(<Text size={size} weight={weight} />);
  expect(screen.root).toHaveStyle(style);
});

test('colours follow the device until the Appearance setting overrules it', async () => {
  render(
    <View className="bg-page">
      <Text tone="muted">Evening</Text>
    </View>,
    { wrapper: StrictMode },
  );
  const steps = [
    [() => setDeviceScheme('dark'), 'dark'],
    [() => setAppearance('light'), 'light'],
    [() => setAppearance('dark'), 'dark'],
    [() => setDeviceScheme('light'), 'dark'],
    [() => setAppearance('system'), 'light'],
  ];
  for (const [step, scheme] of steps) {
    await act(async () => step());
    const { page, muted } = PALETTES[scheme];
    expect(screen.root).toHaveStyle({ backgroundColor: page.toLowerCase() });
    expect(screen.getByText('Evening')).toHaveStyle({ color: muted.toLowerCase() });
  }
});

test('a button that starts disabled dims under a finger once it is enabled', () => {
  const log = jest.spyOn(console, 'log');
  render(<Button label="Continue" disabled />);
  const button = screen.getByRole('button');
  expect(button).toHaveStyle({ opacity: 0.4 });

  screen.rerender(<Button label="Continue" />);
  fireEvent(button, 'pressIn');
  expect(button).toHaveStyle({ opacity: 0.75 });
  fireEvent(button, 'pressOut');
  expect(StyleSheet.flatten(button.props.style).opacity).toBeUndefined();
  expect(log).not.toHaveBeenCalled();
});

test('a class lets go of a component that has unmounted, as patches/ sees to', () => {
  const { observers } = StyleCollection.styles('bg-card');
  render(<View className="bg-card" />);
  expect(observers.size).toBe(1);
  screen.unmount();
  expect(observers.size).toBe(0);
});
