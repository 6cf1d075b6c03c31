@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';
@import './theme.css';

@source './src';

/* Each weight is a family of its own: Android cannot pick a weight of a font loaded at run time. */
@theme inline {
  --font-body: 'Jakarta400', system-ui, sans-serif;
  --font-strong: 'Jakarta600', system-ui, sans-serif;
  --font-heavy: 'Jakarta700', system-ui, sans-serif;
}

/* react-native-css has no font-variant-numeric. */
@utility tabular-nums {
  @media native {
    -rn-font-variant: tabular-nums;
  }
}
