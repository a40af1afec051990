import type { Route } from '@/core/model';
import { PillIcon, SyringeIcon, type IconComponent } from '@/design/icons';

export const ROUTE_ICONS: Record<Route, IconComponent> = { injection: SyringeIcon, oral: PillIcon };
