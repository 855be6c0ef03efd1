import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function AllReportsButton({ targetId }) {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="ghost"
      label={t('moderation.allReports')}
      className="-my-2"
      onPress={() => router.navigate(`/moderation/target/${targetId}`)}
    />
  );
}
