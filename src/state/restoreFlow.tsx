// The steps from choosing a backup to having restored it. They live above the navigator, because
// they start on one screen and are shown on another.
import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useState, useSyncExternalStore } from 'react';

import { previewRestore, restore, type RestorePreview, StalePreviewError } from '@/actions/restore';
import type { Database, Revisions } from '@/db/database';
import { reminders } from '@/device/reminders';
import { appVersion } from '@/device/system';
import type { Difference } from '@/lib/backup/difference';
import { Refusal } from '@/lib/backup/format';
import { addPart, missingParts } from '@/lib/backup/parts';
import { type BackupFile, type PickedFile, readBackupFile } from '@/lib/backup/read';
import { type Backup, verifyBackup } from '@/lib/backup/verify';
import { explainFailure } from '@/lib/problems';
import { hideToast } from '@/ui/Toasts';

import { useMemory } from './memory';
import { useDatabase } from './WorkspaceProvider';

export type RestoreStep =
  | { step: 'idle' }
  | { step: 'checking' | 'comparing' | 'restoring'; done: number }
  | { step: 'parts'; chosen: BackupFile[]; refusal?: Refusal }
  | { step: 'refused'; name?: string; refusal: Refusal }
  | { step: 'preview'; preview: RestorePreview; wasStale?: boolean; failure?: string }
  | { step: 'restored'; difference: Difference };

const asRefusal = (error: unknown): Refusal =>
  error instanceof Refusal ? error : new Refusal(explainFailure(error));

class RestoreFlow {
  private state: RestoreStep = { step: 'idle' };
  private attempt = 0;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly database: Database,
    private readonly onRestored: () => void
  ) {}

  current = (): RestoreStep => this.state;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Takes a whole backup, or one more part of the set being gathered. */
  async addFile(file: PickedFile): Promise<void> {
    const earlier = this.state.step === 'parts' ? this.state.chosen : [];
    const show = this.begin({ step: 'checking', done: 0 });
    if (!show) return;

    let chosen = earlier;
    try {
      chosen = addPart(earlier, await readBackupFile(file));
      if (missingParts(chosen).length > 0) return show({ step: 'parts', chosen });
      const backup = await verifyBackup(chosen, (done) => show({ step: 'checking', done }));
      await this.preview(backup, show);
    } catch (error) {
      const refusal = asRefusal(error);
      // A wrong file in the middle of a set does not cost the parts already chosen.
      const keepsParts = chosen === earlier && earlier.length > 0;
      show(
        keepsParts
          ? { step: 'parts', chosen, refusal }
          : { step: 'refused', name: file.name, refusal }
      );
    }
  }

  async openCopy(): Promise<void> {
    const show = this.begin({ step: 'comparing', done: 0 });
    if (show) await this.preview('copy', show);
  }

  /** Previews the same backup again, if anything has changed since. */
  async refreshFor(revisions: Revisions): Promise<void> {
    if (this.state.step !== 'preview') return;
    const { revisions: seen, isCopy, backup } = this.state.preview;
    const isStale = revisions.records > seen.records || revisions.copy > seen.copy;
    const show = isStale && this.begin({ step: 'comparing', done: 0 });
    if (show) await this.preview(isCopy ? 'copy' : backup, show);
  }

  async confirm(discardCopy: boolean): Promise<void> {
    if (this.state.step !== 'preview') return;
    const { preview } = this.state;
    const show = this.begin({ step: 'restoring', done: 0 });
    if (!show) return;
    try {
      const options = { appVersion: appVersion(), discardCopy };
      await restore(this.database, preview, options, (done) => show({ step: 'restoring', done }));
    } catch (error) {
      if (error instanceof StalePreviewError) {
        return this.preview(preview.isCopy ? 'copy' : preview.backup, show, true);
      }
      return show({ step: 'preview', preview, failure: explainFailure(error) });
    }
    this.onRestored();
    show({ step: 'restored', difference: preview.difference });
  }

  /** Lets go of the file. A restore that is under way carries on. */
  leave(): void {
    this.begin({ step: 'idle' });
  }

  /** Gives a way to show steps that falls silent once a later attempt has begun. */
  private begin(first: RestoreStep) {
    if (this.state.step === 'restoring') return null;
    const attempt = ++this.attempt;
    const show = (state: RestoreStep) => {
      if (attempt !== this.attempt) return;
      this.state = state;
      this.listeners.forEach((listener) => listener());
    };
    show(first);
    return show;
  }

  private async preview(
    source: Backup | 'copy',
    show: (state: RestoreStep) => void,
    wasStale = false
  ) {
    try {
      const preview = await this.database.read((session) =>
        previewRestore(session, source, (done) => show({ step: 'comparing', done }))
      );
      show({ step: 'preview', preview, wasStale });
    } catch (error) {
      show({ step: 'refused', refusal: asRefusal(error) });
    }
  }
}

const FlowContext = createContext<RestoreFlow | null>(null);

export function RestoreProvider({ children }: { children: ReactNode }) {
  const database = useDatabase();
  const cache = useQueryClient();
  const { forgetAll } = useMemory();
  const [flow] = useState(
    () =>
      new RestoreFlow(database, () => {
        hideToast();
        forgetAll();
        // With the cache reset, the reminder keeper schedules afresh from the restored tasks.
        reminders.keepOnly([]).catch(console.warn);
        void cache.resetQueries();
      })
  );
  return <FlowContext value={flow}>{children}</FlowContext>;
}

export function useRestoreFlow(): RestoreFlow {
  const flow = use(FlowContext);
  if (!flow) throw new Error('useRestoreFlow needs a RestoreProvider above it.');
  return flow;
}

export function useRestoreStep(): RestoreStep {
  const flow = useRestoreFlow();
  return useSyncExternalStore(flow.subscribe, flow.current);
}
