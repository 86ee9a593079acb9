import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { HazardList } from '../components/HazardList';

export function HazardListScreen({ navigation }: ScreenProps<'HazardList'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('map.list.title')} onBack={navigation.goBack}>
      <HazardList />
    </Screen>
  );
}
