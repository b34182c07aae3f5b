export function applyAppearance({ colors, direction, language }) {
  const root = document.documentElement;
  root.lang = language;
  root.dir = direction;
  root.style.colorScheme = colors.scheme;
  root.style.backgroundColor = colors.background;
}
