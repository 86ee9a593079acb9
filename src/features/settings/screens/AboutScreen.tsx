import { useTranslation } from 'react-i18next';
import { Card, Notice, Screen, Text } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('settings.about')} onBack={navigation.goBack}>
      <Notice icon="sign-caution" text={t('truck.signsPrevail')} detail={t('settings.coverage')} />
      <Card>
        <Text variant="heading">{t('settings.dataTitle')}</Text>
        <Text>{t('settings.dataCredits')}</Text>
      </Card>
      <Card>
        <Text variant="heading">{t('settings.licencesTitle')}</Text>
        <Text>{t('settings.licences')}</Text>
      </Card>
    </Screen>
  );
}
