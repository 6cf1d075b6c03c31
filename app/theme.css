/* Fernhour's tokens, shared with the editor console. Sizes are px: a rem differs between phone and web. */
@plugin './theme.plugin.mts';

@theme inline {
  --spacing: 4px;

  --text-*: initial;
  --text-xs: 12px;
  --text-xs--line-height: 1.35;
  --text-sm: 13px;
  --text-sm--line-height: 1.4;
  --text-base: 15px;
  --text-base--line-height: 1.47;
  --text-lg: 17px;
  --text-lg--line-height: 1.36;
  --text-xl: 22px;
  --text-xl--line-height: 1.28;
  --text-2xl: 28px;
  --text-2xl--line-height: 1.22;
  --text-3xl: 34px;
  --text-3xl--line-height: 1.18;
  --text-4xl: 48px;
  --text-4xl--line-height: 1.15;

  --radius-*: initial;
  --radius-sm: 8px;
  --radius-md: 12px;
  --radius-lg: 16px;
  --radius-xl: 20px;
  --radius-2xl: 28px;
  --radius-full: 9999px;

  --container-*: initial;
  --container-sm: 340px;
  --container-md: 440px;
  --container-lg: 520px;
  --container-xl: 720px;

  --shadow-*: initial;
  --shadow-sm: 0 2px 8px rgb(0 0 0 / 0.04);
  --shadow-md: 0 4px 10px rgb(0 0 0 / 0.12);
  --shadow-lg: 0 4px 16px rgb(0 0 0 / 0.25);
}
