import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { Disclaimer } from '../../components/Disclaimer';
import { Button } from '../../ui/Button';

export function HomeFooter(): ReactElement {
  const { t } = useTranslation('methodology');
  const navigation = useAppNavigation();
  return (
    <>
      <Button
        label={t('title')}
        icon={BookOpen}
        variant="link"
        size="small"
        onPress={() => navigation.navigate('Methodology')}
      />
      <Disclaimer />
    </>
  );
}
