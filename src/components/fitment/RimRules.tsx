import { useTranslation } from 'react-i18next';

import {
  listClipStyleCodes,
  type Rim,
  type RimFitment,
} from '../../domain/fitment';
import { Badge, Banner } from '../ui';
import { ClipStyleCard } from './ClipStyleCard';
import { ClipStyleGuideLink } from './ClipStyleGuideLink';

interface RimRulesProps {
  rim: Rim;
  rimFitment: RimFitment;
}

/** The clip style and notes for one rim, or why there are none. */
export function RimRules({ rim, rimFitment }: RimRulesProps) {
  const { t } = useTranslation();
  const { rules, needsTrim } = rimFitment;
  if (rules.length === 0) {
    const reason = needsTrim ? 'needsTrim' : 'noRimRule';
    return (
      <>
        <Banner
          tone="warning"
          title={t(`fitment.result.${reason}.${rim}`)}
          message={t(`fitment.result.${reason}.message`)}
        />
        <ClipStyleGuideLink />
      </>
    );
  }
  return (
    <>
      {listClipStyleCodes(rules).length > 1 && (
        <Banner tone="warning" message={t('fitment.result.severalStyles')} />
      )}
      {rules.map(({ id, clipStyleCode, tapeRecommended, note }) => (
        <ClipStyleCard
          key={id}
          code={clipStyleCode}
          note={note}
          badge={
            tapeRecommended ? (
              <Badge
                tone="success"
                icon="check"
                label={t('fitment.result.tape')}
              />
            ) : (
              <Badge label={t('fitment.result.noTape')} />
            )
          }
        />
      ))}
    </>
  );
}
