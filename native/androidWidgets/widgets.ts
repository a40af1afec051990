import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import type { Snapshot } from '@/core/snapshot';
import { createFormatter } from '@/i18n/formatter';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';
import type { Widgets } from '@/services/widgets';
import { getLocale } from '../device';
import { ANDROID_WIDGETS } from './definitions';
import { buildWidgetViews } from './views/buildWidgetViews';

const SNAPSHOT_KEY = 'widgetSnapshot';

function buildCurrentViews(snapshot: Snapshot | null, size: WidgetInfo) {
  return buildWidgetViews({
    snapshot,
    size,
    now: Date.now(),
    formatter: createFormatter(getLocale()),
  });
}

/** Also registers the headless task that redraws a widget, so it must run while the entry module loads. */
export function createAndroidWidgets(
  storage: KeyValueStorage,
  logError: Services['logError'],
): Widgets {
  async function readSnapshot(): Promise<Snapshot | null> {
    const json = (await storage.getMany([SNAPSHOT_KEY]))[SNAPSHOT_KEY];
    return json ? JSON.parse(json) : null;
  }

  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    try {
      renderWidget(buildCurrentViews(await readSnapshot(), widgetInfo));
    } catch (error) {
      logError(error);
      // "No data" is safer than a countdown that has stopped.
      renderWidget(buildCurrentViews(null, widgetInfo));
    }
  });

  return {
    async publishSnapshot(snapshot) {
      await storage.setMany({ [SNAPSHOT_KEY]: JSON.stringify(snapshot) });
      for (const { name } of Object.values(ANDROID_WIDGETS)) {
        // The library does not await `renderWidget`, so it is synchronous and reads no storage.
        await requestWidgetUpdate({
          widgetName: name,
          renderWidget: (widgetInfo) => buildCurrentViews(snapshot, widgetInfo),
        });
      }
    },
  };
}
