import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section } from '../ui';

const locations = [
  { name: 'door', icon: 'car-door' },
  { name: 'windshield', icon: 'car-windshield-outline' },
  { name: 'registration', icon: 'card-text-outline' },
] as const;

export function VinLocations() {
  const { t } = useTranslation();
  return (
    <Section title={t('fitment.vin.locations.title')}>
      <ListCard>
        {locations.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`fitment.vin.locations.${name}.title`)}
            subtitle={t(`fitment.vin.locations.${name}.message`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
