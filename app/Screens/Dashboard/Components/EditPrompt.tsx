import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { Card } from '@Components/Layout/Card';
import { EmptyState } from '@Components/States/EmptyState';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';

/** Links to `DashboardEditor` when no card is visible or the header omits the edit button. */
export function EditPrompt({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const openEditor = (): void => navigation.navigate('DashboardEditor');

  if (isEmpty) {
    return (
      <Card>
        <EmptyState icon="albums" message={t('empty.message')} detail={t('empty.detail')}>
          <Button icon="add" label={t('empty.add')} onPress={openEditor} />
        </EmptyState>
      </Card>
    );
  }
  if (!isNarrowLayout) return null;
  return <Button variant="secondary" label={t('editor.title')} onPress={openEditor} />;
}
