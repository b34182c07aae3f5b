import { Avatar } from '@/components/ui';
import { capitalsOf } from '@/lib/initials';

const LONGEST_MONOGRAM = 5;
const CUT_MONOGRAM = 3;

/** The logo, or else a monogram. */
export function UniversityLogo({ university: { name, logoUrl }, size }) {
  const capitals = capitalsOf(name);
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
