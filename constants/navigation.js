export const HOME = '/explore';

/** `icon` is a Material name and `symbol` an SF Symbol. */
export const TABS = [
  { name: 'explore', icon: 'search', symbol: 'magnifyingglass' },
  { name: 'hakeem', icon: 'auto-awesome', symbol: 'sparkles' },
  { name: 'tutors', icon: 'school', symbol: 'graduationcap.fill' },
  {
    name: 'messages',
    icon: 'forum',
    symbol: 'bubble.left.and.bubble.right.fill',
  },
  {
    name: 'profile',
    icon: 'account-circle',
    symbol: 'person.crop.circle.fill',
  },
];

export const LEGAL_PAGES = ['guidelines', 'terms', 'privacy', 'contact'];
