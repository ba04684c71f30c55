import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../theme';
import { ClipProfileDrawing } from '../illustrations/ClipProfileDrawing';
import { ListCard, ListRow } from '../ui';

export function ClipStyleGuideLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<ClipProfileDrawing size={sizes.touchTarget} />}
        title={t('fitment.guide.title')}
        subtitle={t('fitment.guide.link')}
        onPress={() => navigation.navigate('ClipStyleGuide')}
      />
    </ListCard>
  );
}
