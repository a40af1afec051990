import type { Widgets } from '@/services/widgets';
import { requireWidgetLinkModule } from '../../modules/extension-link';

export function createAppleWidgets(): Widgets {
  const widgetLink = requireWidgetLinkModule();
  return { publishSnapshot: (snapshot) => widgetLink.publishSnapshot(JSON.stringify(snapshot)) };
}
