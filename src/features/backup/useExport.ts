import type { ProgressListener } from '@/core/batches';
import { useRuntime } from '@/diary/hooks';
import type { DiaryRuntime } from '@/diary/runtime';
import { strings } from '@/i18n/strings';
import { useActions } from '../shared/useActions';
import { useLongTask } from './useLongTask';

type ShareFile = (runtime: DiaryRuntime, onProgress: ProgressListener) => Promise<void>;

export type Exporter = ReturnType<typeof useExport>;

/** Shows no confirmation, because the share sheet does not say whether the user cancelled. */
export function useExport() {
  const runtime = useRuntime();
  const { runAction } = useActions();
  const { progress, runTask } = useLongTask();
  return {
    progress,
    isBusy: progress !== null,
    runExport: (shareFile: ShareFile) =>
      runAction(
        () => runTask((onProgress) => shareFile(runtime, onProgress)),
        strings.backup.export.failedTitle,
      ),
  };
}
