import type { EditorRequest } from '@/actions/blank';
import { openEditor } from '@/frames/navigation';
import { t } from '@/i18n';

export const roundButton = (wheels: EditorRequest) => ({
  label: t('rounds.start'),
  onPress: () => openEditor('round', wheels),
});
