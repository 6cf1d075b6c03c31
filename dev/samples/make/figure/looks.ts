export const HAIRSTYLES = ['bun', 'curls', 'ponytail', 'crop', 'bob'] as const;

export interface Look {
  skin: string;
  hair: string;
  hairstyle: (typeof HAIRSTYLES)[number];
  top: string;
  leggings: string;
}

export const SKINS = [
  '#8d5a3b',
  '#e0a47c',
  '#5f3b2a',
  '#cc8f62',
  '#a86b45',
  '#e6ab8e',
  '#74472f',
  '#c08458',
];
export const HAIRS = ['#241a1e', '#4a2c20', '#1d1820', '#6b3620'];
