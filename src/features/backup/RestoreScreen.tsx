// Shows whichever step a restore has reached.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { revisionsOf } from '@/db/workspace';
import { goBack } from '@/frames/navigation';
import type { Difference } from '@/lib/backup/difference';
import type { Refusal } from '@/lib/backup/format';
import { describeMissing, missingParts } from '@/lib/backup/parts';
import type { BackupFile } from '@/lib/backup/read';
import { totalOf } from '@/lib/entities';
import { countedRecords } from '@/lib/figures';
import { useRead } from '@/state/queries';
import { type RestoreStep, useRestoreFlow, useRestoreStep } from '@/state/restoreFlow';
import { ButtonColumn } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Facts } from '@/ui/Fact';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/Toasts';

import { Preview } from './Preview';
import { DangerButton } from './TypedConfirmation';
import { useStartRestore } from './useStartRestore';

function RefusalNotice({ refusal }: { refusal: Refusal }) {
  const { t } = useTranslation();
  return (
    <Notice kind="problem" message={refusal.message}>
      {refusal.problems.map((problem, index) => (
        <Text key={index} variant="small" selectable>
          {problem}
        </Text>
      ))}
      {refusal.hasMore && <Text variant="smallStrong">{t('backup.moreProblems')}</Text>}
    </Notice>
  );
}

function Parts({ chosen }: { chosen: BackupFile[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice message={describeMissing(missingParts(chosen))} />
      <Card title={t('backup.chosenParts')}>
        <Facts
          facts={chosen.map(({ name, part }) => ({
            label: t('backup.part', { ...part }),
            detail: name,
          }))}
        />
      </Card>
    </>
  );
}

function Restored({ difference }: { difference: Difference }) {
  const { t } = useTranslation();
  const { restoreCopyButton } = useStartRestore();
  const holding = (side: 'before' | 'after') => ({
    records: countedRecords(difference[side]) || t('backup.noRecords'),
  });
  useEffect(() => toast(t('backup.restored')), [t]);
  return (
    <>
      <Card isFilled>
        <Text variant="heading" tone="onFill">
          {t('backup.replaced')}
        </Text>
        <Text tone="onFill">{t('backup.broughtIn', holding('after'))}</Text>
      </Card>
      {totalOf(difference.before) > 0 && (
        <Card title={t('backup.copy.title')}>
          <Text>{t('backup.wayBack', holding('before'))}</Text>
          <ButtonColumn buttons={[restoreCopyButton]} />
        </Card>
      )}
      <ButtonColumn buttons={[{ label: t('backup.finish'), look: 'main', onPress: goBack }]} />
    </>
  );
}

function Step({ state }: { state: RestoreStep }) {
  const { t } = useTranslation();
  const { chooseFile } = useStartRestore();
  const importButton = { label: t('backup.import'), onPress: chooseFile };

  switch (state.step) {
    case 'idle':
      return <EmptyState {...t('backup.noFile', { returnObjects: true })} action={importButton} />;
    case 'parts':
      return (
        <>
          {state.refusal && <RefusalNotice refusal={state.refusal} />}
          <Parts chosen={state.chosen} />
          <ButtonColumn
            buttons={[{ label: t('backup.nextPart'), look: 'main', onPress: chooseFile }]}
          />
          <DangerButton label={t('backup.replace')} />
        </>
      );
    case 'refused':
      return (
        <>
          <RefusalNotice refusal={state.refusal} />
          <Text>{t('backup.untouched')}</Text>
          <ButtonColumn buttons={[importButton]} />
          <DangerButton label={t('backup.replace')} />
        </>
      );
    case 'preview':
      return (
        <>
          {state.wasStale && <Notice kind="problem" message={t('backup.stale')} />}
          {state.failure && (
            <Notice kind="problem" message={t('backup.failed', { reason: state.failure })} />
          )}
          <Preview preview={state.preview} />
        </>
      );
    case 'restoring':
      // RestoreInProgress covers the app.
      return null;
    case 'restored':
      return <Restored difference={state.difference} />;
    default:
      return <ProgressBar label={t(`backup.progress.${state.step}`)} done={state.done} />;
  }
}

export function RestoreScreen() {
  const { t } = useTranslation();
  const flow = useRestoreFlow();
  const state = useRestoreStep();
  useEffect(() => () => flow.leave(), [flow]);
  const { data: revisions } = useRead(revisionsOf, null);
  useEffect(() => void (revisions && flow.refreshFor(revisions)), [flow, revisions]);

  const name =
    state.step === 'preview'
      ? state.preview.backup.name
      : state.step === 'refused'
        ? state.name
        : undefined;
  return (
    // Keyed, so that each step opens at its top and a fresh preview must be confirmed afresh.
    <Page
      key={state.step}
      title={t(state.step === 'restored' ? 'backup.restored' : 'backup.previewTitle')}
      status={name}
      onBack={goBack}
    >
      <Step state={state} />
    </Page>
  );
}
