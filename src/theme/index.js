export const colors = {
  background: '#020406',
  surface: '#111318',
  input: '#171A21',
  control: '#1F2530',
  border: '#232A34',
  divider: '#141820',
  tabBar: '#132234',
  sheet: '#111A2D',
  sheetControl: '#1C2942',
  sheetBorder: '#2A3B57',
  inboundBubble: '#2D3340',
  note: '#FDE68A',
  onNote: '#2B2205',
  onNoteMuted: '#5F5218',
  accent: '#17CBE8',
  accentSurface: '#0D2530',
  accentBorder: '#11505E',
  onAccent: '#02141A',
  onAccentMuted: '#06424F',
  textPrimary: '#F8FAFC',
  textSecondary: '#C8D8E8',
  textMuted: '#8A9AB0',
  warning: '#FFB547',
  warningSurface: '#2B2110',
  warningBorder: '#6B5022',
  danger: '#FF5D6E',
  dangerSurface: '#34191F',
  success: '#34D27B',
  successSurface: '#132C21',
  ai: '#B3A1FF',
  aiSurface: '#221C45',
  aiBorder: '#463A8C',
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.66)',
  transparent: 'transparent',
};

/** Brand colours by channel type. */
export const channelColors = {
  whatsapp_cloud: '#1FB855',
  whatsapp_qr: '#1FB855',
  instagram: '#E4407F',
  messenger: '#2F7BFF',
  telegram: '#26A5E4',
  email: '#E08A1E',
};

export const avatarColors = [
  { background: '#213A47', text: '#8FD3F4' },
  { background: '#47341F', text: '#F7C98B' },
  { background: '#332148', text: '#C9A0FA' },
  { background: '#2F4720', text: '#B8F08A' },
  { background: '#47212A', text: '#F99AAB' },
  { background: '#47203A', text: '#F78FD6' },
  { background: '#1F4144', text: '#8AEAF0' },
];

export const gradients = { signIn: ['#06242E', colors.background] };

export const shadows = {
  glow: '0 6px 22px rgba(23, 203, 232, 0.3)',
  raised: '0 8px 24px rgba(0, 0, 0, 0.5)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 };

export const radius = { button: 14, input: 16, card: 18, bubble: 20, sheet: 26, pill: 999 };

export const TOUCH_TARGET = 44;

export const textVariants = {
  title: { fontSize: 28, weight: 'bold' },
  heading: { fontSize: 17, weight: 'bold' },
  body: { fontSize: 15, weight: 'regular' },
  label: { fontSize: 13, weight: 'regular' },
  caption: { fontSize: 12, weight: 'regular' },
  micro: { fontSize: 11, weight: 'regular' },
};
