import { useTranslation } from 'react-i18next';

import { toVehicleKey } from '../../domain/vehicle';
import { useRuleMakeKeys } from '../../hooks/useVehicleLookup';
import { QueryView } from '../ui';
import { OptionList } from './OptionList';

interface MakeOptionListProps {
  year: number;
  makes: string[];
  onSelect: (make: string) => void;
}

/** Lists the makes that have fitment rules for `year` before the others. */
export function MakeOptionList({ year, makes, onSelect }: MakeOptionListProps) {
  const { t } = useTranslation();
  const ruleMakeKeysQuery = useRuleMakeKeys(year);
  return (
    <QueryView query={ruleMakeKeysQuery}>
      {ruleMakeKeys => {
        const hasRules = (make: string) =>
          ruleMakeKeys.includes(toVehicleKey(make));
        const title = t('fitment.picker.make.title');
        return (
          <OptionList
            sections={[
              { title, options: makes.filter(hasRules) },
              {
                title:
                  ruleMakeKeys.length > 0
                    ? t('fitment.picker.otherMakes')
                    : title,
                options: makes.filter(make => !hasRules(make)),
              },
            ]}
            variant="link"
            onSelect={onSelect}
          />
        );
      }}
    </QueryView>
  );
}
