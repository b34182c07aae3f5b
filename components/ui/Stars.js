import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Row } from './Layout';

function starIcon(remainder) {
  if (remainder >= 0.75) return 'star';
  return remainder >= 0.25 ? 'star-half' : 'star-border';
}

/** A score out of five, to the nearest half star. */
export function Stars({ value, size = 16 }) {
  const { t } = useTranslation();

  return (
    <Row
      accessible
      role="img"
      aria-label={t('ui.outOfFive', { score: value })}
      gap="none"
    >
      {[0, 1, 2, 3, 4].map((before) => (
        <Icon
          key={before}
          name={starIcon(value - before)}
          size={size}
          color="star"
        />
      ))}
    </Row>
  );
}
