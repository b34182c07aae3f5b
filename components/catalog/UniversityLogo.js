import { Avatar } from '@/components/ui';

const LONGEST_MONOGRAM = 4;

/** The logo, or else the capitals that students know it by, such as AUS. */
export function UniversityLogo({ university: { name, logoUrl }, size }) {
  const capitals = name.replace(/[^A-Z]/g, '');
  const fits = capitals.length > 0 && capitals.length <= LONGEST_MONOGRAM;

  return (
    <Avatar
      square
      name={name}
      url={logoUrl}
      initials={fits ? capitals : undefined}
      size={size}
    />
  );
}
