import { Avatar } from '@/components/ui';

const LONGEST_MONOGRAM = 5;
const CUT_MONOGRAM = 3;

/** The logo, or else the capitals that students know it by, such as AUS. */
export function UniversityLogo({ university: { name, logoUrl }, size }) {
  const capitals = name.replace(/[^A-Z]/g, '');
  const monogram =
    capitals.length > LONGEST_MONOGRAM
      ? capitals.slice(0, CUT_MONOGRAM)
      : capitals;

  return (
    <Avatar
      square
      name={name}
      url={logoUrl}
      initials={monogram || undefined}
      size={size}
    />
  );
}
