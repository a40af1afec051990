import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getRecords } from '@/core/collections';
import type { CollectionName, RecordByCollection } from '@/core/model';
import { RedirectHome } from './RedirectHome';
import { useInitialState } from './useInitialState';

interface RecordRouteProps<Name extends CollectionName> {
  readonly collection: Name;
  /** Receives undefined if the route has no `id`, which means a new record. */
  readonly children: (record: RecordByCollection[Name] | undefined) => ReactNode;
}

/** Resolves a form route's `id` parameter. An unknown id leads to Home. */
export function RecordRoute<Name extends CollectionName>({
  collection,
  children,
}: RecordRouteProps<Name>) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { diary } = useInitialState();
  if (id === undefined) return children(undefined);
  const record = getRecords(diary, collection).findLast((candidate) => candidate.id === id);
  return record ? children(record) : <RedirectHome />;
}
