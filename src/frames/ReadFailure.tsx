// Why a read failed, with a way to try again. It draws nothing while all is well.
import { useTranslation } from 'react-i18next';

import { explainFailure } from '@/lib/problems';
import { ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function ReadFailure({ query }: { query: { error: unknown; refetch(): unknown } }) {
  const { t } = useTranslation();
  if (!query.error) return null;
  return (
    <Notice kind="problem" message={explainFailure(query.error)}>
      <ButtonRow buttons={[{ label: t('common.retry'), onPress: () => void query.refetch() }]} />
    </Notice>
  );
}
